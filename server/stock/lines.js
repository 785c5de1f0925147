// Reads stock lines.
import { fromThousandths } from "../../rules/quantities.js";
import { fold } from "../../rules/text.js";
import { familyIds } from "./nesting.js";
import { chunks, rowsBy, selectIn } from "../db/batches.js";
import { prepared } from "../db/prepared.js";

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
	...(row.observedAt && { observedAt: row.observedAt }),
	...(row.hold && { hold: JSON.parse(row.hold) }),
});

const inStock = ({ db }) => db.selectFrom("stockLines").selectAll().where("qty", ">", 0);

/** What a container, which is known to be the company's, and its nested packages hold. */
export async function linesInContainer(scope, containerId) {
	const family = await familyIds(scope.db, containerId);
	return (await selectIn(inStock(scope), "containerId", family)).map(toLine);
}

const IDS_A_QUERY = 200;

const selectStock = prepared((db, slots, column, productCount) =>
	inStock({ db })
		.where("productId", "in", slots.slice(0, productCount))
		.where(column, "in", slots.slice(productCount)),
);

/** The company's stock of these products whose `column`, a location or a container, is in `holderIds`. */
export async function stockHeldBy({ db, companyId }, productIds, column, holderIds) {
	const found = [];
	for (const products of chunks(productIds, IDS_A_QUERY)) {
		for (const holders of chunks(holderIds, IDS_A_QUERY)) {
			found.push(await selectStock(db, [...products, ...holders], column, products.length));
		}
	}
	return found
		.flat()
		.filter((row) => row.companyId === companyId)
		.map(toLine);
}

/** The stock of a product in a container and its nested packages, or else loose at a location. */
export async function linesAt(scope, { productId, locationId, containerId }) {
	return containerId
		? stockHeldBy(scope, [productId], "containerId", await familyIds(scope.db, containerId))
		: stockHeldBy(scope, [productId], "locationId", [locationId]);
}

export const serialKey = (productId, serial) => `${productId};${fold(serial)}`;

export const serialKeysOf = (places) =>
	places.flatMap(({ productId, serial }) => (serial ? serialKey(productId, serial) : []));

/** The rows of the lines that hold the serials of these places or once did, oldest first. */
export async function serialHistory({ db }, places) {
	const rows = await rowsBy(db, "stockLines", "serialKey", serialKeysOf(places));
	return rows.sort((a, b) => a.rev - b.rev);
}
