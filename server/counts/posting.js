// Posting a count: each counted line becomes an observation of the books at its own moment.
import { hidesExpected, needsApproval, withoutExpected } from "../../rules/counts/review.js";
import { isTouched } from "../../rules/counts/tally.js";
import { countRefusals } from "../../rules/refusals/counts.js";
import { hasRole } from "../../rules/roles.js";
import { placeOf } from "../../rules/stock/lines.js";
import { byId, selectIn } from "../db/batches.js";
import { locations } from "../records/locations.js";
import { findRecords } from "../records/store.js";
import { bookObservations } from "../stock/ledger.js";
import { moveContainer } from "../stock/nesting.js";
import { openCount, updateCount } from "./counts.js";
import { forgetDevices } from "./devices.js";
import { noteLocationsCounted } from "./due.js";
import { notesOf, savedLines, writeLines } from "./lines.js";
import { planPosting } from "./plan.js";
import { storeResult } from "./results.js";
import { withUncounted } from "./uncounted.js";

/** Only what the ledger checks and a refusal names. */
export async function productsOf({ db }, lines) {
	const products = db.selectFrom("products").select(["id", "sku", "name", "baseUnit", "tracking"]);
	const ids = lines.map(({ productId }) => productId);
	return byId(await selectIn(products, "id", ids));
}

/** Throws `refusal` with the lines that need a recount, if there are any. */
export async function checkNoRecount(write, lines, refusal) {
	const blocked = lines.filter(({ recount }) => recount);
	if (blocked.length === 0) return;
	const products = await productsOf(write, blocked);
	const locationIds = blocked.map(({ locationId }) => locationId);
	const places = await findRecords(write, locations, locationIds);
	const facts = blocked.map(({ productId, locationId, lot, serial, recount, orderNumber }) => {
		const { name, sku } = products.get(productId);
		return { name, sku, lot, serial, location: places.get(locationId).code, recount, orderNumber };
	});
	const named = (line) => ({
		id: line.id,
		...placeOf(line),
		locationId: line.locationId,
		recount: line.recount,
	});
	throw refusal(facts, { lines: blocked.map(named) });
}

/** Books what `planPosting` gave, and gives the rows of the movements. */
export async function bookPlan(write, { lines, observations, containerMoves }) {
	const products = await productsOf(write, lines);
	const withProduct = (one) => ({ product: products.get(one.place.productId), ...one });
	const movements = await bookObservations(write, observations.map(withProduct));
	for (const { containerId, locationId, at } of containerMoves) {
		await moveContainer(write, containerId, { locationId }, at);
	}
	return movements;
}

export async function postCount(write, { params }) {
	const count = await openCount(write, params.id);
	const saved = byId((await savedLines(write, count)).filter(isTouched));
	const plan = await planPosting(write, count, [...saved.values()]);
	const { lines, containerMoves } = plan;
	await checkNoRecount(write, lines, countRefusals.recountNeeded);
	if (!hasRole(write.roles, "supervisor") && lines.some((line) => needsApproval(count, line))) {
		throw countRefusals.approvalNeeded(count.approveOverPct);
	}

	await bookPlan(write, plan);
	const allLines = await withUncounted(write, count, lines);
	const result = { lines: allLines, containerMoves };
	await storeResult(write, count, result);
	const reworked = lines.flatMap(({ id, expectedQty }) =>
		saved.has(id) && saved.get(id).expectedQty !== expectedQty
			? { ...saved.get(id), expectedQty }
			: [],
	);
	await writeLines(write, reworked);
	const posted = { status: "posted", postedAt: write.at, postedBy: write.userId };
	await updateCount(write, count, posted);
	await noteLocationsCounted(write, count, allLines);
	await forgetDevices(write, count);
	const notes = await notesOf(write, count);
	const isBlind = hidesExpected(count, write.roles);
	return withPostedLines({ ...count, ...posted, notes, hidesExpected: isBlind }, result);
}

/** A posted count with the lines and container moves of its result. */
export function withPostedLines(count, { lines, containerMoves }) {
	return {
		...count,
		lines: count.hidesExpected ? lines.map(withoutExpected) : lines,
		containerMoves,
	};
}
