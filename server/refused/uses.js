// A refused action's quantity is in its product's unit. records/uses.js says what a use is.
import { products } from "../records/products.js";

export const refusedUses = {
	async find({ db, companyId }, kind, ids) {
		if (kind !== products) return [];
		const open = db
			.selectFrom("refusedActions")
			.select("body")
			.where("companyId", "=", companyId)
			.where("status", "=", "open");
		return (await open.execute())
			.map(({ body }) => JSON.parse(body).productId)
			.filter((id) => ids.has(id))
			.map((id) => ({ id, by: "a refused action", isPast: true }));
	},
};
