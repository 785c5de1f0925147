// The stock lines that one booking works on: loaded together, and saved together.
import { toThousandths } from "../../rules/quantities.js";
import { lotKey, placeKey, placeOf } from "../../rules/stock/lines.js";
import { fold } from "../../rules/text.js";
import { chunks, groupBy, rowsBy, selectIn, updateIn, upsertAll } from "../db/batches.js";
import { newId } from "../db/ids.js";
import { loadHolds } from "./holds.js";
import { serialKey, toLine } from "./lines.js";

const SAVED_COLUMNS = ["qty", "expiry", "receivedAt", "observedAt", "rev"];
const OF_A_LOT = ["lot", "expiry", "receivedAt"];
const LOTS_A_QUERY = 100;

export const storedLines = (db, places) => rowsBy(db, "stockLines", "key", places.map(placeKey));

const keyOfSerial = ({ productId, serial }) => serialKey(productId, serial);

const emptyRow = ({ companyId }, place, id = newId()) => ({
	id,
	companyId,
	key: placeKey(place),
	...placeOf(place),
	lotKey: fold(place.lot),
	serialKey: place.serial ? keyOfSerial(place) : null,
	qty: 0,
	observedAt: null,
});

const rowOfLine = (write, line) =>
	Object.assign(emptyRow(write, line, line.id), {
		expiry: line.expiry,
		receivedAt: line.receivedAt,
		qty: toThousandths(line.qtyBase),
		observedAt: line.observedAt ?? null,
		hold: JSON.stringify(line.hold) ?? null,
	});

/** The stored rows of these places. If all are among the lines that are `loaded`, none is read again. */
async function storedRows(write, places, loaded) {
	const lines = loaded && new Set(places.map((place) => loaded.get(placeKey(place))));
	if (!lines || lines.has(undefined)) return storedLines(write.db, places);
	return [...lines].map((line) => rowOfLine(write, line));
}

/** The spelling, expiry and age that the books have for these rows' lots, by `lotKey`. */
async function loadLots(db, rows) {
	if (rows.length === 0) return new Map();
	const storedLots = db
		.selectFrom("stockLines")
		.select("productId")
		.select(({ fn }) => OF_A_LOT.map((column) => fn.min(column).as(column)))
		.groupBy(["productId", "lotKey"]);
	const lots = new Map();
	for (const some of chunks(
		[...new Map(rows.map((row) => [lotKey(row), row])).values()],
		LOTS_A_QUERY,
	)) {
		const column = (name) => [...new Set(some.map((row) => row[name]))];
		const ofProducts = storedLots.where("productId", "in", column("productId"));
		for (const lot of await selectIn(ofProducts, "lotKey", column("lotKey")))
			lots.set(lotKey(lot), lot);
	}
	return lots;
}

async function saveExpiries({ db, rev }, lots) {
	for (const alike of groupBy(lots, ({ expiry, productId }) => expiry + productId).values()) {
		const [{ expiry, productId }] = alike;
		const lines = db
			.updateTable("stockLines")
			.set({ expiry, rev })
			.where("productId", "=", productId);
		await updateIn(
			lines,
			"lotKey",
			alike.map(({ lot }) => fold(lot)),
		);
	}
}

/**
 * Loads the lines of `places`. Gives the rows that were `stored`, `rowAt(place)`, which is a new one
 * where there was none, the `books` for `applyMovements`, and `save` for what that gives.
 */
export async function openLines(write, places, loaded) {
	const { db, rev } = write;
	const stored = await storedRows(write, places, loaded);
	const lines = new Map(stored.map((row) => [row.key, toLine(row)]));
	const rows = new Map(stored.map((row) => [row.key, row]));
	for (const place of places) {
		if (!rows.has(placeKey(place))) rows.set(placeKey(place), emptyRow(write, place));
	}
	const all = [...rows.values()];
	const added = all.filter((row) => !lines.has(row.key));
	const lots = await loadLots(
		db,
		added.filter((row) => row.lot),
	);
	const holdOn = await loadHolds(db, added);
	for (const row of added) row.hold = JSON.stringify(holdOn(row)) ?? null;
	const numbered = await rowsBy(
		db,
		"stockLines",
		"serialKey",
		all.flatMap((row) => row.serialKey ?? []),
	);
	const serials = groupBy(
		numbered.filter(({ qty }) => qty > 0),
		keyOfSerial,
	);

	return {
		stored,
		rowAt: (place) => rows.get(placeKey(place)),
		books: {
			lineAt: (place) => lines.get(placeKey(place)),
			lineOfLot: (place) => lots.get(lotKey(place)),
			linesOfSerial: (place) => serials.get(keyOfSerial(place)) ?? [],
			holdOn,
		},
		async save({ lines: changed, redated }) {
			const saved = [...changed].map(([key, { lot, expiry, receivedAt, qtyBase }]) =>
				Object.assign(rows.get(key), { lot, expiry, receivedAt, qty: toThousandths(qtyBase), rev }),
			);
			await upsertAll(db, "stockLines", saved, SAVED_COLUMNS);
			await saveExpiries(write, redated);
			write.topics.add("stock");
		},
	};
}
