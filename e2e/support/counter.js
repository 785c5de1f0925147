// The steps that every browser test of counting takes.
import { openCount } from "../../test/support/counting.js";

export const box = (worker, name) => worker.page.getByRole("checkbox", { name }).last();
export const search = (worker, text) => worker.page.getByRole("searchbox").last().fill(text);

export function pick(worker, label, value) {
	worker.steps.taps++;
	return worker.page.getByRole("combobox", { name: label }).last().selectOption(value);
}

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
