// Movements with the codes by which another system knows their products, places and people.
import { toMovement } from "./movements.js";
import { namesOf } from "./names.js";

export const movementsWithNames = ({ db, companyId }) =>
	db
		.selectFrom("movements")
		.leftJoin("products", "products.id", "movements.productId")
		.leftJoin("members as worker", "worker.id", "movements.userId")
		.leftJoin("members as sender", "sender.id", "movements.sentBy")
		.selectAll("movements")
		.select(["sku", "baseUnit", "worker.email as userEmail", "sender.email as sentByEmail"])
		.where("movements.companyId", "=", companyId);

/** `rows` come from `movementsWithNames`. */
export async function toNamedMovements(scope, rows) {
	const ids = rows.flatMap((row) => [row.fromRef, row.toRef, row.orderId, row.countId]);
	const names = await namesOf(scope, ids);
	const nameOf = (id) => names.get(id) ?? null;
	return rows.map((row) =>
		Object.assign(toMovement(row), {
			sku: row.sku,
			unit: row.baseUnit,
			fromName: nameOf(row.fromRef),
			toName: nameOf(row.toRef),
			orderNumber: nameOf(row.orderId),
			countCode: nameOf(row.countId),
			userEmail: row.userEmail,
			sentByEmail: row.sentByEmail,
		}),
	);
}
