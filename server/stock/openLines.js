// The stock lines that one booking works on: loaded together, changed in memory, saved together.
import { stockRefusals } from "../../rules/refusals/stock.js";
import { placeKey, placeOf } from "../../rules/stock.js";
import { fold } from "../../rules/text.js";
import { groupBy, selectIn, updateIn, upsertAll } from "../db/batches.js";
import { newId } from "../db/ids.js";
import { serialKey } from "./lines.js";

const SAVED_COLUMNS = ["qty", "expiry", "receivedAt", "observedAt", "rev"];

const allLines = (db) => db.selectFrom("stockLines").selectAll();
const lotOf = (row) => `${row.productId};${row.lotKey}`;

export const storedLines = (db, places) => selectIn(allLines(db), "key", places.map(placeKey));

function emptyRow(write, place) {
	return {
		id: newId(),
		companyId: write.companyId,
		key: placeKey(place),
		...placeOf(place),
		lotKey: fold(place.lot),
		serialKey: place.serial ? serialKey(place.productId, place.serial) : null,
		expiry: null,
		receivedAt: write.at,
		qty: 0,
		observedAt: null,
		rev: write.rev,
	};
}

/** A lot's spelling, expiry and age are the same wherever it lies, so a new line inherits them. */
async function inheritLots(db, fresh) {
	const lots = new Map();
	const withLot = fresh.filter((row) => row.lot);
	for (let i = 0; i < withLot.length; i += 100) {
		const chunk = withLot.slice(i, i + 100);
		const sameProducts = allLines(db).where(
			"productId",
			"in",
			chunk.map((row) => row.productId),
		);
		const known = await selectIn(
			sameProducts,
			"lotKey",
			chunk.map((row) => row.lotKey),
		);
		for (const row of known) lots.set(lotOf(row), row);
	}
	for (const row of withLot) {
		if (!lots.has(lotOf(row))) lots.set(lotOf(row), row);
		const { lot, expiry, receivedAt } = lots.get(lotOf(row));
		Object.assign(row, { lot, expiry, receivedAt });
	}
}

async function checkSerials(db, rows) {
	const keys = rows.filter((row) => row.serialKey && row.qty > 0).map((row) => row.serialKey);
	const held = await selectIn(allLines(db).where("qty", ">", 0), "serialKey", keys);
	for (const lines of groupBy(held, (row) => row.serialKey).values()) {
		if (lines.length > 1 || lines[0].qty > 1000) throw stockRefusals.serialInStock(lines[0].serial);
	}
}

/** Loads the lines of `places`. A place with no line yet gets an empty one. */
export async function openLines(write, places) {
	const { db, rev } = write;
	const stored = await storedLines(db, places);
	const rows = new Map(stored.map((row) => [row.key, row]));
	const fresh = [];
	for (const place of places) {
		if (rows.has(placeKey(place))) continue;
		fresh.push(emptyRow(write, place));
		rows.set(fresh.at(-1).key, fresh.at(-1));
	}
	await inheritLots(db, fresh);
	const expiries = new Map();

	return {
		stored,

		at: (place) => rows.get(placeKey(place)),

		setExpiry(row, expiry) {
			if (expiry && row.lot && expiry !== row.expiry) expiries.set(lotOf(row), { row, expiry });
		},

		async save() {
			const changed = [...rows.values()].map((row) => ({ ...row, rev }));
			await upsertAll(db, "stockLines", changed, SAVED_COLUMNS);
			const byDateAndProduct = ({ row, expiry }) => expiry + row.productId;
			for (const group of groupBy(expiries.values(), byDateAndProduct).values()) {
				const [{ row, expiry }] = group;
				const lines = db.updateTable("stockLines").set({ expiry, rev });
				const lotKeys = group.map((lot) => lot.row.lotKey);
				await updateIn(lines.where("productId", "=", row.productId), "lotKey", lotKeys);
			}
			await checkSerials(db, changed);
			write.topics.add("stock");
		},
	};
}
