// A count that is reached by its address.
import { openCount } from "../test/support/counting.js";
import { test } from "./support/fixtures.js";

test("the result of a count that has left the devices is read from the server", async ({
	worker,
	plant,
}) => {
	const at = new Date(Date.now() - 2 * 86_400_000).toISOString();
	const count = await openCount(plant, { at });
	await count.enter(await plant.product(), 3, { unmarked: true, at });
	await plant.post(`${count.path}/post`, { at });
	await worker.signIn(plant);
	await worker.open(`counts/${count.id}`);
	await worker.tap("See the result");
	await worker.sees("+3 pcs");
	await worker.sees("Label 1 unmarked");
});
