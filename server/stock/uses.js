// The records that stock and containers depend on. records/uses.js says what a use is.
import { selectIn } from "../db/batches.js";
import { locations } from "../records/locations.js";
import { products } from "../records/products.js";
import { usesBy } from "../records/uses.js";
import { containers } from "./containers.js";

const LINE_COLUMNS = {
	products: "stockLines.productId",
	locations: "stockLines.locationId",
	containers: "stockLines.containerId",
};

const heldStock = {
	async find({ db }, kind, ids) {
		const column = LINE_COLUMNS[kind.table];
		if (!column) return [];
		const held = db
			.selectFrom("stockLines")
			.innerJoin("products", "products.id", "stockLines.productId")
			.select([`${column} as id`, "sku"])
			.distinct()
			.where("qty", ">", 0);
		return (await selectIn(held, column, ids)).map(({ id, sku }) => ({
			id,
			by: kind === products ? "stock on hand" : `stock of ${sku}`,
		}));
	},
};

const movements = {
	async find({ db }, kind, ids) {
		if (kind !== products) return [];
		const history = db.selectFrom("movements").whereRef("productId", "=", "products.id");
		const moved = db
			.selectFrom("products")
			.select("id")
			.where(({ exists }) => exists(history.select("movements.id")));
		const rows = await selectIn(moved, "id", ids);
		return rows.map(({ id }) => ({ id, by: "stock movements", isPast: true }));
	},
};

export const stockUses = [
	heldStock,
	movements,
	// Even an empty container would let stock into the place where it stands.
	usesBy(containers, {
		only: (query, kind, ids) =>
			query.where(kind === locations ? "locationId" : "parentId", "in", [...ids]),
		by: ({ kind, code }) => `${kind} ${code}`,
		names: [
			[locations, (container) => container.locationId],
			[containers, (container) => container.parentId],
		],
	}),
];
