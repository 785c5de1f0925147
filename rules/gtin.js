// EAN, UPC and GTIN numbers, which differ only in their leading zeros, and UPC-E, which omits more.
import { fold } from "./text.js";

/** 11 digits are a UPC whose leading zero a spreadsheet has dropped. */
const GTIN = /^(\d{8}|\d{11,14})$/;
const UPC_E = /^[01]\d{7}$/;
const UPC_A_KEY = /^00[01]\d{11}$/;

export const looksLikeGtin = (text) => GTIN.test(text);

/** The form in which two barcodes are equal: GTIN-14 for a GTIN, folded text for the rest. */
export function barcodeKey(barcode) {
	const text = fold(barcode);
	return looksLikeGtin(text) ? text.padStart(14, "0") : text;
}

export function hasRightCheckDigit(gtin) {
	const digits = [...gtin.padStart(14, "0")];
	return digits.reduce((sum, digit, i) => sum + digit * (i % 2 === 0 ? 3 : 1), 0) % 10 === 0;
}

/** The seventh digit of a UPC-E tells where its zeros belong. */
function expandUpcE(short) {
	const form = Number(short[6]);
	const check = short[7];
	if (form <= 2) return `${short.slice(0, 3)}${form}0000${short.slice(3, 6)}${check}`;
	if (form <= 4) return `${short.slice(0, form + 1)}00000${short.slice(form + 1, 6)}${check}`;
	return `${short.slice(0, 6)}0000${form}${check}`;
}

function shortenUpcA(long) {
	const withForm = (kept, form) => `${long.slice(0, kept)}${long.slice(kept + 5, 11)}${form}`;
	return [withForm(3, long[3]), withForm(4, 3), withForm(5, 4), withForm(6, long[10])]
		.map((digits) => digits + long[11])
		.find((short) => expandUpcE(short) === long);
}

/**
 * The UPC-A that a UPC-E stands for, or the other way round, if there is one. Scanners and
 * catalogues hold either. It is no part of `barcodeKey`, since eight digits may also be an EAN-8.
 */
export function otherUpcForm(barcode) {
	if (UPC_E.test(barcode)) return [expandUpcE(barcode)].find(hasRightCheckDigit);
	const key = barcodeKey(barcode);
	return UPC_A_KEY.test(key) ? shortenUpcA(key.slice(2)) : undefined;
}
