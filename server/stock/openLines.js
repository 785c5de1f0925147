// The stock lines that one booking works on: loaded together, changed in memory, saved together.
import { stockRefusals } from "../../rules/refusals/stock.js";
import { placeKey, placeOf } from "../../rules/stock/lines.js";
import { fold } from "../../rules/text.js";
import { groupBy, rowsBy, selectIn, updateIn, upsertAll } from "../db/batches.js";
import { newId } from "../db/ids.js";
import { serialKey } from "./lines.js";

const SAVED_COLUMNS = ["qty", "expiry", "receivedAt", "observedAt", "rev"];
const INHERITED = ["lot", "expiry", "receivedAt"];
const LOTS_A_QUERY = 100;

const lotOf = (row) => `${row.productId};${row.lotKey}`;

export const storedLines = (db, places) => rowsBy(db, "stockLines", "key", places.map(placeKey));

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

/**
 * A lot's spelling, expiry and age are the same wherever it lies, so a new line inherits them.
 * Gives the lots that no stored line has.
 */
async function inheritLots(db, fresh) {
	const byLot = groupBy(
		fresh.filter((row) => row.lot),
		lotOf,
	);
	if (byLot.size === 0) return new Set();
	const firsts = [...byLot.values()].map(([first]) => first);
	const storedLots = db
		.selectFrom("stockLines")
		.select(["productId", "lotKey"])
		.select(({ fn }) => INHERITED.map((column) => fn.min(column).as(column)))
		.groupBy(["productId", "lotKey"]);
	const known = new Map();
	for (let i = 0; i < firsts.length; i += LOTS_A_QUERY) {
		const column = (name) => [
			...new Set(firsts.slice(i, i + LOTS_A_QUERY).map((row) => row[name])),
		];
		const ofProducts = storedLots.where("productId", "in", column("productId"));
		for (const lot of await selectIn(ofProducts, "lotKey", column("lotKey")))
			known.set(lotOf(lot), lot);
	}
	for (const [key, rows] of byLot) {
		const { lot, expiry, receivedAt } = known.get(key) ?? rows[0];
		for (const row of rows) Object.assign(row, { lot, expiry, receivedAt });
	}
	return new Set([...byLot.keys()].filter((key) => !known.has(key)));
}

async function checkSerials(db, rows) {
	const keys = rows.filter((row) => row.serialKey && row.qty > 0).map((row) => row.serialKey);
	const held = (await rowsBy(db, "stockLines", "serialKey", keys)).filter(({ qty }) => qty > 0);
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
	const newLots = await inheritLots(db, fresh);
	const expiries = new Map();
	const expiryOf = (row) => expiries.get(lotOf(row))?.expiry ?? row.expiry;

	return {
		stored,

		at: (place) => rows.get(placeKey(place)),

		expiryOf,

		setExpiry(row, expiry) {
			if (expiry && row.lot && expiry !== row.expiry) expiries.set(lotOf(row), { row, expiry });
		},

		async save() {
			const changed = [...rows.values()];
			for (const row of changed) Object.assign(row, { expiry: expiryOf(row), rev });
			await upsertAll(db, "stockLines", changed, SAVED_COLUMNS);
			const alsoElsewhere = [...expiries.values()].filter(({ row }) => !newLots.has(lotOf(row)));
			const byDateAndProduct = ({ row, expiry }) => expiry + row.productId;
			for (const group of groupBy(alsoElsewhere, byDateAndProduct).values()) {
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
