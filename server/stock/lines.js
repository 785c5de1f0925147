// Reads stock lines.
import { fromThousandths } from "../../rules/quantities.js";
import { fold } from "../../rules/text.js";
import { familyIds } from "./nesting.js";
import { inChunks, rowsBy, selectIn } from "../db/batches.js";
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

const stockHeldBy = prepared((db, [productId, ...holders], column) =>
	inStock({ db }).where("productId", "=", productId).where(column, "in", holders),
);

/** The stock of a product in a container and its nested packages, or else loose at a location. */
export async function linesAt({ db }, { productId, locationId, containerId }) {
	const column = containerId ? "containerId" : "locationId";
	const holders = containerId ? await familyIds(db, containerId) : [locationId];
	const rows = await inChunks(holders, (some) => stockHeldBy(db, [productId, ...some], column));
	return rows.map(toLine);
}

export const serialKey = (productId, serial) => `${productId};${fold(serial)}`;

export const serialKeysOf = (places) =>
	places.flatMap(({ productId, serial }) => (serial ? serialKey(productId, serial) : []));

/** The rows of the lines that hold the serials of these places or once did, oldest first. */
export async function serialHistory({ db }, places) {
	const rows = await rowsBy(db, "stockLines", "serialKey", serialKeysOf(places));
	return rows.sort((a, b) => a.rev - b.rev);
}
