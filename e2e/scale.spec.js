// From a scale's serial port, through the code that is drawn on the screen, to the ledger.
import { openRunningOrder } from "../test/scenarios/production/steps.js";
import { expect, TABLET, test } from "./support/fixtures.js";
import { readQr } from "./support/qr.js";
import { plugInScale } from "./support/serialScale.js";

async function besideScale({ newWorker, plant }) {
	const desk = await newWorker({ viewport: TABLET });
	const scale = await plugInScale(desk.page);
	await desk.signIn(await plant.operator());
	await desk.tapEach("Settings", /^Scale screen/, "Cable", "Connect");
	const code = desk.page.getByRole("img", { name: /^QR code/ });
	async function showsNoCode(line, note) {
		await scale.shows(line);
		await desk.sees(note);
		await expect(code).toHaveCount(0);
	}
	return { desk, scale, code, showsNoCode };
}

test("a stable weight is drawn as a code, and a handheld books it", async ({
	worker,
	newWorker,
	plant,
}) => {
	const { desk, scale, code, showsNoCode } = await besideScale({ newWorker, plant });
	await showsNoCode("US,+001234.5  g", "Settling…");
	await showsNoCode("OL,+999999.9  g", /^Overload/);
	await showsNoCode("EC,E11", /reports an error/);
	await scale.shows("ST,+001234.5  g");
	await desk.sees("Stable. Scan the code");
	expect(await scale.state()).toMatchObject({ baudRate: 2400, dataBits: 7, parity: "even" });

	const salt = await plant.product({ sku: "SALT", baseUnit: "g" });
	await plant.stock(salt, 5000);
	const order = await openRunningOrder({ worker, plant });
	await worker.scanEach("SALT", await readQr(code));
	await worker.tap("Confirm");
	await expect.poll(() => plant.balance(salt)).toBe(3765.5);
	const { uses } = await plant.get(order.path);
	expect(uses).toMatchObject([{ weightKg: 1.2345, scaleId: "S1", typed: false }]);

	await showsNoCode(null, /^The scale does not answer/);
});

test("each format is asked in its own words, and a lost cable shows no code", async ({
	newWorker,
	plant,
}) => {
	const { desk, scale, code, showsNoCode } = await besideScale({ newWorker, plant });
	await desk.tap("MT-SICS");
	await showsNoCode("S D     129.07 g", "Settling…");
	await scale.shows("S S      12.48 kg");
	expect(await readQr(code)).toBe("SC:S1;W:12.48;U:kg");
	expect(await scale.state()).toMatchObject({ baudRate: 9600, request: "SI\r\n" });

	await scale.shows(null);
	await desk.tap("SBI");
	await expect.poll(scale.state).toMatchObject({ parity: "odd", request: "\x1bP\r\n" });
	// Neither the last format's weight nor the tail of a line is a reading.
	expect(await code.count()).toBe(0);
	await scale.shows("+   1255.7 g  ");
	expect(await readQr(code)).toBe("SC:S1;W:1255.7;U:g");

	await scale.unplug();
	await desk.seesError("The device has been lost");
	await expect(code).toHaveCount(0);
	await desk.tap("Connect");
	expect(await readQr(code)).toBe("SC:S1;W:1255.7;U:g");
});
