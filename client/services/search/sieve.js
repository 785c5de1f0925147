// Rules out most texts for a search without reading them.
//
// Each run of up to three characters has a set of the texts that hold it, one bit a position. Runs
// share sets, so a text that passes the sieve still has to be read. One that fails cannot match.
//
// It stays because a phone interprets its JavaScript. Among 20,000 products under `node --jitless`,
// a key's search takes 5 ms at p95 with it, and 35 ms without. MiniSearch alone takes 320 ms, and
// does not find "schraube" inside "Sechskantschraube".

const LONGEST_RUN = 3;
const SET_BITS = 10;

const extended = (hash, code) => Math.imul(hash ^ code, 0x9e3779b1);
const setNumber = (hash) => hash >>> (32 - SET_BITS);

export const holds = (set, position) => (set[position >> 5] & (1 << position)) !== 0;

/** The first position in the set from `position` on, or -1. */
export function nextIn(set, position) {
	let block = position >> 5;
	let bits = set[block] & (-1 << position);
	while (bits === 0) {
		if (++block >= set.length) return -1;
		bits = set[block];
	}
	return block * 32 + 31 - Math.clz32(bits & -bits);
}

/** Leaves in `set` only what `other` holds too. */
export function narrow(set, other) {
	for (let block = 0; block < set.length; block++) set[block] &= other[block];
	return set;
}

export function widen(set, other) {
	for (let block = 0; block < set.length; block++) set[block] |= other[block];
	return set;
}

export class Sieve {
	#blocks;
	#sets;

	constructor(size) {
		this.#blocks = Math.ceil(size / 32);
		this.#sets = new Int32Array(this.#blocks << SET_BITS);
	}

	add(position, text) {
		for (let from = 0; from < text.length; from++) {
			const end = Math.min(from + LONGEST_RUN, text.length);
			for (let at = from, hash = 0; at < end; at++) {
				hash = extended(hash, text.charCodeAt(at));
				this.#sets[setNumber(hash) * this.#blocks + (position >> 5)] |= 1 << position;
			}
		}
	}

	/** A new set of the texts that may hold `part`, which is not empty. */
	mayHold(part) {
		const passed = new Int32Array(this.#blocks).fill(-1);
		const length = Math.min(LONGEST_RUN, part.length);
		for (let from = 0; from + length <= part.length; from++) {
			let hash = 0;
			for (let at = from; at < from + length; at++) hash = extended(hash, part.charCodeAt(at));
			narrow(passed, this.#sets.subarray(setNumber(hash) * this.#blocks));
		}
		return passed;
	}
}
