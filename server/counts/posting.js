// Posting a count: each counted line becomes an observation of the books at its own moment.
import { oldestFirst } from "../../rules/stock/moments.js";
import { lastEntry } from "../../rules/counts/tally.js";
import { countRefusals } from "../../rules/refusals/counts.js";
import { placeOf } from "../../rules/stock/lines.js";
import { itemText } from "../../rules/wording.js";
import { moveContainer } from "../stock/nesting.js";
import { byId, selectIn } from "../db/batches.js";

import { locations } from "../records/locations.js";
import { findRecords } from "../records/store.js";
import { bookObservations } from "../stock/ledger.js";
import { openCount, updateCount } from "./counts.js";
import { storedResult } from "./details.js";
import { notesOf, writeLines } from "./lines.js";
import { reviewCount, withUncounted } from "./review.js";

/** Only what the ledger checks and a refusal names. */
async function productsOf({ db }, lines) {
	const products = db.selectFrom("products").select(["id", "sku", "name", "baseUnit", "tracking"]);
	const ids = lines.map(({ productId }) => productId);
	return byId(await selectIn(products, "id", ids));
}

async function checkNoRecount(write, lines, productsById) {
	const blocked = lines.filter(({ recount }) => recount);
	if (blocked.length === 0) return;
	const locationIds = blocked.map(({ locationId }) => locationId);
	const places = await findRecords(write, locations, locationIds);
	const names = blocked.map((line) => {
		const product = productsById.get(line.productId);
		return `${itemText(product, line)} (${product.sku}) at ${places.get(line.locationId).code}, as ${line.recount}`;
	});
	const named = (line) => ({
		id: line.id,
		...placeOf(line),
		locationId: line.locationId,
		recount: line.recount,
	});
	throw countRefusals.recountNeeded(names, { lines: blocked.map(named) });
}

function observationsOf(line, product, source) {
	const { countId, note, countedQty } = line;
	const expiry = line.entries.findLast((entry) => entry.expiry)?.expiry;
	const own = {
		product,
		place: line,
		qtyBase: countedQty,
		moment: lastEntry(line),
		countId,
		note,
		expiry,
	};
	return source ? [{ ...own, place: source, qtyBase: 0 }, own] : own;
}

export async function postCount(write, { params }) {
	const count = await openCount(write, params.id);
	const { saved, judged, containerMoves, serialSources } = await reviewCount(write, count);
	const productsById = await productsOf(write, judged);
	await checkNoRecount(write, judged, productsById);

	const observations = judged
		.filter(({ skipped }) => !skipped)
		.flatMap((line) =>
			observationsOf(line, productsById.get(line.productId), serialSources.get(line.id)),
		);
	await bookObservations(
		write,
		observations.sort((a, b) => oldestFirst(a.moment, b.moment)),
	);
	for (const { containerId, locationId, at } of containerMoves) {
		await moveContainer(write, containerId, { locationId }, at);
	}

	const result = { lines: await withUncounted(write, count, judged), containerMoves };
	await write.db
		.insertInto("countResults")
		.values({ id: count.id, companyId: write.companyId, result: JSON.stringify(result) })
		.execute();
	const reworked = judged.filter((line, index) => line.expectedQty !== saved[index].expectedQty);
	await writeLines(write, reworked);
	const posted = { status: "posted", postedAt: write.at, postedBy: write.userId };
	await updateCount(write, count, posted);
	return { ...count, ...posted, notes: await notesOf(write, count) };
}

/** What `postCount` gives, with the lines and container moves that it stored. */
export const withPostedLines = async (db, count) => ({
	...count,
	...(await storedResult(db, count)),
});
