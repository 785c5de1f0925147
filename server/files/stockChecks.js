// What the rows of a stock file must agree on, among themselves and with the lines that it omits.
import { stockRefusals } from "../../rules/refusals/stock.js";
import { fileRefusals } from "../../rules/refusals/files.js";
import { placeKey } from "../../rules/stock/lines.js";
import { fold } from "../../rules/text.js";
import { selectIn } from "../db/batches.js";
import { whereEqual } from "../http/pages.js";
import { serialKey, serialKeysOf } from "../stock/lines.js";
import { withoutZeros } from "./checks.js";
import { inParts } from "./inParts.js";

const heldLines = (db) => db.selectFrom("stockLines").where("qty", ">", 0);
const placeIn = ({ observation }) => observation.place;

/** The rows of the stock lines that hold the serials of these places, wherever they lie. */
const linesOfSerials = ({ db }, places) =>
	selectIn(heldLines(db).selectAll(), "serialKey", serialKeysOf(places));

/** Enough rows of a product's lines at a place to tell one from several, and to name a few. */
export const someLinesAt = ({ db }, { productId, locationId, containerId }) =>
	whereEqual(heldLines(db).selectAll(), { productId, locationId, containerId }).limit(10).execute();

/** A lot has one expiry, wherever it lies. */
export function checkExpiries(entries, faults) {
	const firsts = new Map();
	for (const { row, observation } of entries) {
		const { place, expiry } = observation;
		if (!expiry || faults.isFull()) continue;
		const lot = `${place.productId};${fold(place.lot)}`;
		if (!firsts.has(lot)) firsts.set(lot, { row, expiry, lot: place.lot });
		if (firsts.get(lot).expiry === expiry) continue;
		faults.add(row, "expiry", fileRefusals.expiryDiffers(firsts.get(lot)));
	}
}

/** Finds the rows for which the ledger would refuse the whole file: a serial in two places. */
export async function checkSerials(scope, entries, faults) {
	const isHeld = ({ observation }) => observation.place.serial && observation.qtyBase > 0;
	const taken = new Set();
	for await (const part of inParts([...entries.values()].filter(isHeld))) {
		for (const line of await linesOfSerials(scope, part.map(placeIn))) {
			if (!entries.has(line.key)) taken.add(line.serialKey);
		}
		for (const entry of part) {
			const { productId, serial } = placeIn(entry);
			const key = serialKey(productId, serial);
			if (taken.has(key)) faults.add(entry.row, "serial", stockRefusals.serialInStock(serial));
			taken.add(key);
		}
		if (faults.isFull()) return;
	}
}

/** A new lot 42 beside a lot 0042 that the file lacks would put the same goods in stock twice. */
export async function checkZerosKept({ db, companyId }, entries, faults) {
	const padded = await heldLines(db)
		.select(["key", "productId", "locationId", "containerId", "lot", "serial"])
		.where("companyId", "=", companyId)
		.where((eb) => eb("lot", "like", "0%").or("serial", "like", "0%"))
		.execute();
	for (const line of padded) {
		const mangled = { ...line, lot: withoutZeros(line.lot), serial: withoutZeros(line.serial) };
		const entry = !entries.has(line.key) && entries.get(placeKey(mangled));
		if (!entry?.isNew || faults.isFull()) continue;
		const column = line.lot && mangled.lot !== line.lot ? "lot" : "serial";
		const facts = { text: mangled[column], known: line[column] };
		faults.add(entry.row, column, fileRefusals.zerosLost(facts));
	}
}
