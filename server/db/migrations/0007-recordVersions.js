// Records count their edits and sort as people count. Movements keep the order of their booking.
import { sql } from "kysely";
import { chunks } from "../batches.js";
import { isPostgres } from "../postgres.js";
import { createIndex } from "../tables.js";

const TABLES = [
	"members",
	"locations",
	"products",
	"containers",
	"workCenters",
	"orders",
	"counts",
	"pickOrders",
	"receipts",
];

const withLength = (digits) => String(digits.length).padStart(3, "0") + digits;
const sortKeyOf = (key) =>
	`${key.replace(/0*(\d+)/g, (_, digits) => withLength(digits))}\x01${key}`;

const addColumn = (db, table, name, type, initial) =>
	db.schema
		.alterTable(table)
		.addColumn(name, type, (column) => column.notNull().defaultTo(initial))
		.execute();

async function fillSortKeys(db, table) {
	for (const rows of chunks(await db.selectFrom(table).select(["id", "key"]).execute(), 100)) {
		const cases = rows.map(({ id, key }) => sql`when ${id} then ${sortKeyOf(key)}`);
		const ids = rows.map(({ id }) => id);
		await db
			.updateTable(table)
			.set({ sortKey: sql`case id ${sql.join(cases, sql` `)} end` })
			.where("id", "in", ids)
			.execute();
	}
}

export async function up(db) {
	for (const table of TABLES) {
		await addColumn(db, table, "version", "integer", 1);
		await addColumn(db, table, "sortKey", isPostgres(db) ? sql`text collate "C"` : "text", "");
		await fillSortKeys(db, table);
		await createIndex(db, table, ["companyId", "sortKey"]);
	}
	await db.schema.dropIndex("orders_by_workCenterId_key").execute();
	await createIndex(db, "orders", ["workCenterId", "sortKey"]);

	// The movements so far come first, in the order of their ids.
	await addColumn(db, "movements", "bookedRev", "bigint", 0);
	await createIndex(db, "movements", ["companyId", "bookedRev", "id"]);
	await createIndex(db, "movements", ["companyId", "at", "id"]);
}
