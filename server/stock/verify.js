// Checks that every balance equals the sum of its movements.
import { sql } from "kysely";
import { fromThousandths } from "../../rules/quantities.js";

const movedOn = (db, side, sign) =>
	db
		.selectFrom("movements")
		.select([
			`${side} as id`,
			"productId",
			sql`0`.as("held"),
			sql`${sql.lit(sign)} * qty`.as("moved"),
		])
		.where(side, "is not", null);

/** The stock lines whose balance is negative or differs from their movements, lost lines included. */
export async function findImbalances(db) {
	const parts = db
		.selectFrom("stockLines")
		.select(["id", "productId", "qty as held", sql`0`.as("moved")])
		.unionAll(movedOn(db, "toLineId", 1))
		.unionAll(movedOn(db, "fromLineId", -1));
	const held = db.fn.sum("held");
	const moved = db.fn.sum("moved");
	const faulty = db
		.selectFrom(parts.as("parts"))
		.select(["id", "productId", held.as("held"), moved.as("moved")])
		.groupBy(["id", "productId"])
		.having((eb) => eb(held, "!=", moved).or(held, "<", 0));
	const rows = await db
		.selectFrom(faulty.as("line"))
		.leftJoin("products", "products.id", "line.productId")
		.select(["line.id", "sku", "held", "moved"])
		.execute();
	return rows.map((row) => ({
		id: row.id,
		sku: row.sku,
		balance: fromThousandths(row.held),
		movements: fromThousandths(row.moved),
	}));
}
