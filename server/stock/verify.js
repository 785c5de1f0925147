// Checks that every balance equals the sum of its movements.
import { fromThousandths } from "../../rules/quantities.js";

const sumOn = (eb, side) =>
	eb
		.selectFrom("movements")
		.select((inner) => inner.fn.coalesce(inner.fn.sum("movements.qty"), inner.lit(0)).as("sum"))
		.whereRef(side, "=", "stockLines.id");

/** The stock lines whose balance is negative, or differs from their movements. */
export async function findImbalances(db) {
	const sums = db
		.selectFrom("stockLines")
		.select(["id", "productId", "lot", "qty"])
		.select((eb) => eb(sumOn(eb, "toLineId"), "-", sumOn(eb, "fromLineId")).as("moved"));
	const rows = await db
		.selectFrom(sums.as("line"))
		.innerJoin("products", "products.id", "line.productId")
		.select(["line.id", "sku", "lot", "qty", "moved"])
		.where((eb) => eb.or([eb("qty", "!=", eb.ref("moved")), eb("qty", "<", 0)]))
		.execute();
	return rows.map(({ qty, moved, ...line }) => ({
		...line,
		balance: fromThousandths(qty),
		movements: fromThousandths(moved),
	}));
}
