// The records that counts yet to be posted depend on. records/uses.js says what a use is.
import { locations } from "../records/locations.js";
import { products } from "../records/products.js";
import { usesBy } from "../records/uses.js";
import { counts } from "./counts.js";
import { toCountLine } from "./lines.js";

const LINE_FIELDS = { products: "productId", locations: "locationId", containers: "containerId" };

/** A counter can enter items and places that the count itself does not list. */
const countedLines = {
	async find({ db, companyId }, kind, ids) {
		const field = LINE_FIELDS[kind.table];
		if (!field) return [];
		const rows = await db
			.selectFrom("counts")
			.innerJoin("countLines", "countLines.countId", "counts.id")
			.select(["code", "archived", "line"])
			.where("counts.companyId", "=", companyId)
			.where("counts.status", "=", "open")
			.execute();
		return rows.flatMap((row) => {
			const id = toCountLine(row)[field];
			return ids.has(id) ? { id, by: `count ${row.code}`, isPast: row.archived === 1 } : [];
		});
	},
};

export const countUses = [
	usesBy(counts, {
		open: ["open"],
		names: [
			[products, (count) => count.productIds],
			[locations, (count) => count.locationIds],
		],
	}),
	countedLines,
];
