// Admin's lists at a desk, what a pick order came to, and scans that open a record.
import { test } from "../../drivers/fixtures.js";
import { inDays, pickOrderOf } from "../../support/warehouse.js";

const DESK = { width: 1366, height: 768 };

test("orders are a table with output and lateness, which sorts by each column", async ({
	newWorker,
	plant,
}) => {
	const sauce = await plant.product({ name: "Sauce", baseUnit: "kg" });
	const plan = (number, days) => ({ number, productId: sauce.id, dueDate: inDays(days) });
	await plant.order(plan("R-10", -1));
	await plant.order(plan("R-1", 4));
	const operator = await plant.operator();
	const { path } = await plant.runningOrder(operator, plan("R-2", -3));
	await operator.post(`${path}/output`, { producedQty: 7.5 });

	const worker = await newWorker({ viewport: DESK });
	await worker.signIn(plant);
	await worker.tapEach("Admin", /^Production orders/);
	await worker.seesList(/^R-/, ["R-1", "R-2", "R-10"]);
	await worker.tap("Sort by Late");
	await worker.seesList(/^R-/, ["R-2", "R-10", "R-1"]);
	await worker.tap("Sorted by Late, descending");
	await worker.seesList(/^R-/, ["R-1", "R-10", "R-2"]);
	await worker.tap(/^Number R-2, Product Sauce, .*Produced 7.5 kg, .*Late 3 days, Status Running/);
	await worker.seesField("Number", "R-2");
});

test("a finished pick order shows what was picked, from which lots, and what fell short", async ({
	worker,
	plant,
}) => {
	const flour = await plant.product({ name: "Flour", baseUnit: "kg", tracking: "batch" });
	await plant.stock(flour, 3, { lot: "L1" });
	await plant.stock(flour, 1, { lot: "L2" });
	const order = await pickOrderOf(plant, [[flour, 6]]);
	const [line] = order.lines;
	for (const [lot, qty] of Object.entries({ L1: 3, L2: 1 })) {
		await plant.post(`${line.path}/pick`, { locationId: plant.shelf.id, lot, qty });
	}
	await plant.post(`${line.path}/close`);

	await worker.signIn(plant);
	await worker.tapEach("Admin", "Pick orders", "Finished");
	await worker.sees("1 line · 1 closed short");
	await worker.scan(`PK:${order.id}`);
	await worker.sees("4 of 6 kg");
	await worker.sees(/3 kg from A-01 · Lot L1.*1 kg from A-01 · Lot L2.*2 kg closed short/s);
});

test("a badge opens its member, and on the overview any label opens its record", async ({
	worker,
	plant,
}) => {
	const picker = await plant.member("picker");
	const order = await plant.order();
	await plant.post(`${order.path}/cancel`);
	await plant.patch(order.path, { archived: true });
	await worker.signIn(plant);
	await worker.tap("Admin");
	for (const [code, label, text] of [
		["LC:A-01", "Code", "A-01"],
		[order.kanbanCode, "Number", order.number],
	]) {
		await worker.scan(code);
		await worker.seesField(label, text);
		await worker.tap("Back");
	}

	await worker.tap("Members");
	await worker.scan(`US:elsewhere;E:${picker.email}`);
	await worker.seesError("That badge is for the company elsewhere");
	await worker.scan(`US:${plant.serverName};E:${picker.email.toUpperCase()}`);
	await worker.seesField("E-mail", picker.email);
});
