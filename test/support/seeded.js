// Random choices that are the same on every run.

export function seeded(seed) {
	let state = seed >>> 0;
	/** A number from 0 up to 1, from a linear congruential generator's high bits. */
	const next = () => (state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0) / 2 ** 32;
	const between = (least, most) => least + Math.floor(next() * (most - least + 1));
	return {
		between,
		chance: (probability) => next() < probability,
		pick: (items) => items[between(0, items.length - 1)],
	};
}
