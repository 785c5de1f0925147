// A record that goes while a worker has it open.
import { test } from "../../drivers/fixtures.js";
import { pickOrderOf, receiptOf } from "../../support/warehouse.js";

for (const [noun, create, prefix] of [
	["Picking order", pickOrderOf, "PK"],
	["Receipt", receiptOf, "RC"],
]) {
	test(`${noun}: one that a supervisor archives says so`, async ({ worker, plant }) => {
		const { id, number, path } = await create(plant, [[await plant.product(), 5]]);
		await worker.signIn(await plant.member("picker", "handler"));
		await worker.scan(`${prefix}:${id}`);
		await worker.sees(new RegExp(number));
		await plant.patch(path, { archived: true });
		await worker.sees(`${noun} not found`);
	});
}

test("a container that a restore has lost says so", async ({ worker, plant, server }) => {
	const { id } = await plant.container();
	await worker.signIn(await plant.member("handler"));
	await worker.scan(`CT:${id}`);
	await worker.sees("Container is empty");
	await server.db.deleteFrom("containers").where("id", "=", id).execute();
	await server.db.updateTable("companies").set({ epoch: "restored" }).execute();
	await plant.location();
	await worker.sees("Container not found");
});
