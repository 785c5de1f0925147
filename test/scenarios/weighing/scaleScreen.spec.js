// The scale screen without a cable: a test weight, and a scale that types like a keyboard.
import { expect, test } from "../../drivers/fixtures.js";
import { openRunningOrder } from "../production/steps.js";

test("a test weight is booked as typed", async ({ worker, plant }) => {
	const salt = await plant.product({ sku: "SALT", baseUnit: "kg" });
	await plant.stock(salt, 20);
	const order = await openRunningOrder({ worker, plant });
	await worker.scanEach("SALT", "SC:TYPED;W:12.4;U:kg");
	await worker.tap("Confirm");
	await expect
		.poll(async () => (await plant.get(order.path)).uses)
		.toMatchObject([{ weightKg: 12.4, typed: true, scaleId: null }]);
});

test("an operator keys a test weight, or reads a scale that types", async ({ worker, plant }) => {
	await worker.signIn(await plant.operator());
	await worker.tapEach("Settings", /^Scale screen/, "Key a weight");
	await worker.keyIn(12.4);
	await worker.tap("Show code");
	await worker.seesIn("QR code SC:TYPED;W:12.4;U:kg", "");

	await worker.tap("As a keyboard");
	await worker.scan("ST,+001234.5  g");
	await worker.seesIn("QR code SC:S1;W:1234.5;U:g", "");
	await worker.scan("US,+001240.0  g");
	await worker.sees("Settling…");
	await worker.tap("Number in kg");
	await worker.scan("+0012.50");
	await worker.seesIn("QR code SC:S1;W:12.5;U:kg", "");
});
