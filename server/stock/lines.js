// Reads stock lines.
import { fromThousandths } from "../../rules/quantities.js";
import { fold } from "../../rules/text.js";
import { familyIds } from "../containers/nesting.js";
import { selectIn } from "../db/batches.js";

export const toLine = (row) => ({
	id: row.id,
	productId: row.productId,
	locationId: row.locationId,
	containerId: row.containerId,
	lot: row.lot,
	serial: row.serial,
	expiry: row.expiry,
	receivedAt: row.receivedAt,
	qtyBase: fromThousandths(row.qty),
});

/** Callers have checked that the place is the company's, so the place's own index serves. */
function inStock({ db }, productId) {
	const lines = db.selectFrom("stockLines").selectAll().where("qty", ">", 0);
	return productId ? lines.where("productId", "=", productId) : lines;
}

/** What a container and its nested packages hold, of one product or of all. */
export async function linesInContainer(scope, containerId, productId) {
	const family = await familyIds(scope.db, containerId);
	return (await selectIn(inStock(scope, productId), "containerId", family)).map(toLine);
}

/** The stock of a product in a container, or else loose at a location. */
export async function linesAt(scope, { productId, locationId, containerId }) {
	if (containerId) return linesInContainer(scope, containerId, productId);
	const rows = await inStock(scope, productId).where("locationId", "=", locationId).execute();
	return rows.map(toLine);
}

export const serialKey = (productId, serial) => `${productId};${fold(serial)}`;

/** Those of the `serialKey`s that are in stock somewhere. */
export async function serialsInStock(scope, keys) {
	return new Set((await selectIn(inStock(scope), "serialKey", keys)).map((row) => row.serialKey));
}
