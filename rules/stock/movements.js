// What movements do to stock. The ledger and the device both go by this, so they cannot differ.
//
// A movement is `{type, product, qtyBase, from?, to?}`, where `from` and `to` are places, and a
// negative quantity is a reversal. It may add:
// - `expiry`, as stated for the lot that arrives, and `setsExpiry` if that overrules the books,
//   or `clearsExpiry` with it where the lot is left with none;
// - `shortfall()`, which words the refusal when the stock is not there;
// - `orderId`, `countId`, `entryId`, and `ref`: the document on the side that has no place;
// - `reason`, a key of MOVEMENT_REASONS, and `note`, which a person wrote;
// - `datedLike`, the id of an entry of its order whose moment it takes, as an undo does;
// - `counted`: its sides, "from" or "to", whose balance a later count has already fixed.
import { earliest } from "../time.js";
import { checkLargest, minus, plus } from "../quantities.js";
import { stockRefusals } from "../refusals/stock.js";
import { checkTracking, lotKey, placeKey, placeOf, shortfallRefusal } from "./lines.js";

/** Why the system booked an adjustment by itself. The ledger keeps only the key. */
export const MOVEMENT_REASONS = {
	found: "Found, so that refused work could be booked",
	containerHadLeft: "Its container had already left when it was marked missing",
	emptied: "Written off, since the bin was empty",
	entryRemoved: "Its count entry was removed after posting",
	alreadyCounted: "Offsets late work that was already in the balance",
};

/** Each side of a movement as `[side, place, change of its balance]`. */
export const sidesOf = ({ from, to, qtyBase }) =>
	[
		["from", from, -qtyBase],
		["to", to, qtyBase],
	].filter(([, place]) => place);

/** The ledger knows every count. A device knows the last of each line, which is enough for a correction. */
const isCounted = ({ counted, datedLike, at }, side, line) =>
	counted ? counted.includes(side) : Boolean(datedLike) && line.observedAt > at;

/** Stock without a lot is as old as the delivery that filled its line, wherever it is moved. */
function ageOnArrival(line, source, at) {
	if (line.qtyBase === 0) return source?.receivedAt ?? at;
	return earliest(line.receivedAt, source?.receivedAt);
}

function checkSerialsOnce(books, lines) {
	const holders = new Set();
	for (const line of lines.values()) {
		if (!line.serial || line.qtyBase === 0) continue;
		const serial = placeKey({ productId: line.productId, serial: line.serial });
		const isUntouched = (other) => !lines.has(placeKey(other));
		if (line.qtyBase > 1 || holders.has(serial) || books.linesOfSerial(line).some(isUntouched)) {
			throw stockRefusals.serialInStock(line.serial);
		}
		holders.add(serial);
	}
}

/**
 * Works out movements, each with its `at`, and changes nothing. `books` gives `lineAt(place)`,
 * any `lineOfLot(place)`, the `linesOfSerial(place)` that are in stock, and `holdOn(place)` for a
 * new line. With `findsMissing`, stock that the books lack is first booked as found.
 *
 * Gives the changed `lines` by key, the `redated` lots whose other lines take their new expiry, and
 * the `movements` to book.
 */
export function applyMovements(books, given, { findsMissing = false } = {}) {
	const lines = new Map();
	const lots = new Map();
	const movements = [];

	/** A lot's spelling, expiry and age are the same wherever it lies. */
	function openLine(place, at) {
		const key = placeKey(place);
		if (lines.has(key)) return lines.get(key);
		const stored = books.lineAt(place);
		const line = { expiry: null, receivedAt: at, qtyBase: 0, ...placeOf(place), ...stored };
		const hold = !stored && books.holdOn(place);
		if (hold) line.hold = hold;
		if (line.lot && !lots.has(lotKey(line))) {
			const known = stored ?? books.lineOfLot(place);
			const { productId, lot, expiry, receivedAt } = known ?? line;
			lots.set(lotKey(line), { productId, lot, expiry, receivedAt, known });
		}
		lines.set(key, line);
		return line;
	}

	function changeBalance(line, change, { product, shortfall, orderId, moment }) {
		const missing = minus(-change, line.qtyBase);
		if (missing > 0 && !findsMissing)
			throw shortfall?.() ?? shortfallRefusal(product, line, -change);
		if (missing > 0) {
			movements.push({
				type: "adjust",
				reason: "found",
				qtyBase: missing,
				to: line,
				orderId,
				moment,
			});
		}
		line.qtyBase = missing > 0 ? 0 : checkLargest(plus(line.qtyBase, change));
	}

	for (const movement of given) {
		const { product, qtyBase, expiry, at } = movement;
		const from = movement.from && openLine(movement.from, at);
		const to = movement.to && openLine(movement.to, at);
		for (const [side, line, change] of sidesOf({ from, to, qtyBase })) {
			if (isCounted(movement, side, line)) continue;
			if (side === "to" && change > 0) line.receivedAt = ageOnArrival(line, from, at);
			changeBalance(line, change, movement);
		}
		// An adjustment is a difference, and its balance has been checked.
		checkTracking(product, to ?? from, movement.type === "adjust" ? 0 : Math.abs(qtyBase));
		if ((expiry || movement.clearsExpiry) && to?.lot) {
			// More of a lot never makes what is already there keep longer.
			const lot = lots.get(lotKey(to));
			lot.expiry = movement.setsExpiry ? expiry : earliest(lot.expiry, expiry);
		}
		movements.push(movement);
	}

	for (const line of lines.values()) {
		if (!line.lot) continue;
		const { lot, expiry, receivedAt } = lots.get(lotKey(line));
		Object.assign(line, { lot, expiry, receivedAt });
	}
	checkSerialsOnce(books, lines);
	const redated = [...lots.values()].filter(
		({ known, expiry }) => known && known.expiry !== expiry,
	);
	return { lines, redated, movements };
}
