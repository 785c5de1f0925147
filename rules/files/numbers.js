// The ways in which a written number can be read.

const PLAIN = /^[+-]?\d+$/;

/** Thousands come in threes, or in twos and a last three as in India. */
function spelling(decimalMark, groupMark) {
	const inThrees = `[1-9]\\d{0,2}(?<mark>[${groupMark}\\s'’])\\d{3}(\\k<mark>\\d{3})*`;
	const inTwos = `[1-9]\\d?([${groupMark}]\\d{2})+[${groupMark}]\\d{3}`;
	const digits = `(?<whole>\\d*|${inThrees}|${inTwos})([${decimalMark}](?<fraction>\\d*))?`;
	return new RegExp(`^(?<sign>[+-]?)${digits}(?<exponent>e[+-]?\\d+)?$`, "i");
}

const SPELLINGS = { point: spelling(".", ","), comma: spelling(",", ".") };

export const DECIMAL_MARKS = Object.keys(SPELLINGS);

function numberBy(pattern, text) {
	const { sign, whole, fraction = "", exponent = "" } = pattern.exec(text)?.groups ?? {};
	if (!whole && !fraction) return undefined;
	return Number(`${sign}0${whole.replace(/\D/g, "")}.${fraction}${exponent}`);
}

/** `{point, comma}`: the number with each as the decimal mark, where the text can be read so. */
export function numberReadings(text) {
	if (PLAIN.test(text)) return { point: Number(text), comma: Number(text) };
	return { point: numberBy(SPELLINGS.point, text), comma: numberBy(SPELLINGS.comma, text) };
}
