// The steps that scenarios of counting share.
import { openCount } from "../../support/counting.js";

export async function stocked(plant, name, qty, fields, place) {
	const product = await plant.product({ name, ...fields });
	await plant.stock(product, qty, place);
	return product;
}

/** Opens a count, and takes a new counter to its first shelf by taps alone. */
export async function atShelf(worker, plant, fields) {
	const count = await openCount(plant, fields);
	await worker.signIn(await plant.member("counter"));
	await worker.tap("Inventory");
	await worker.tap(new RegExp(`^${count.code}`));
	await worker.tap(/^A-01/);
	await worker.sees("Finish location");
	return count;
}

export async function enter(worker, name, qty, button = "Save") {
	await worker.tap(name);
	await worker.keyIn(qty);
	await worker.tap(button);
}

/** Signs the supervisor in on this device, and gives it at the count's review. */
export async function openReview(worker, plant, count, button = "Review and post") {
	await worker.signIn(plant);
	await worker.scan(count.code);
	await worker.tap(button);
	return worker;
}

export async function post(worker) {
	await worker.tap("Post adjustments");
	await worker.tap("Post");
	await worker.sees("Posted and read-only");
}

export async function finishAndPost(worker) {
	await worker.tap("Finish location");
	await worker.tap("Review and post");
	await post(worker);
}
