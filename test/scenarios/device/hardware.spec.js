// The phone's camera, vibration, printer and clock, as far as the app's side of them goes.
import { expect, test } from "../../drivers/fixtures.js";
import { openRunningOrder } from "../production/steps.js";
import { atShelf } from "../counting/steps.js";
import { inDays } from "../../support/warehouse.js";

const ON_PHONES = { tag: ["@phone", "@ios"] };
const SIDE = 40;

/** Signs in, and opens a shelf with bolts and nuts to count. */
async function atBolts({ worker, plant }) {
	const bolt = await plant.product({ sku: "BOLT", name: "Bolt", barcodes: ["042100005264"] });
	const nut = await plant.product({ sku: "NUT", name: "Nut" });
	for (const product of [bolt, nut]) await plant.stock(product, 10);
	const count = await atShelf(worker, plant);
	await worker.sees("Bolt");
	return async function counted() {
		await worker.seesUnsynced(0);
		return Promise.all([bolt, nut].map(async (each) => (await count.lineOf(each)).countedQty));
	};
}

const cameraOf = (phone) =>
	phone.waitFor("camera", () => phone.shown().find(({ name }) => name.includes("ExpoCamera")));

/** Opens the camera. Gives a way to report a code, so far below the preview's centre. */
async function openCamera({ phone, tap }) {
	await tap("Open camera");
	const camera = await cameraOf(phone);
	const layout = { x: 0, y: 0, width: 336, height: 224 };
	await phone.send(camera.parent, "topLayout", { layout });
	let frames = 0;
	return (data, below = 0) => {
		// No two frames are alike, or expo-camera would hold the second one back.
		const x = layout.width / 2 + (frames++ % 7);
		const y = layout.height / 2 + below;
		const cornerPoints = [-SIDE / 2, SIDE / 2].flatMap((across) =>
			[-SIDE / 2, SIDE / 2].map((down) => ({ x: x + across, y: y + down })),
		);
		const sighting = { type: "qr", data, ...(below !== null && { cornerPoints }) };
		return phone.send(camera, "topBarcodeScanned", sighting);
	};
}

test("the camera takes only what it shows, and once", ON_PHONES, async ({ worker, plant }) => {
	const counted = await atBolts({ worker, plant });
	const sight = await openCamera(worker);
	await sight("NUT", 200);
	await worker.sees("Move closer, with one code in the frame");
	await sight("BOLT");
	await worker.sees(/: 1 pcs/);

	await worker.pause(1200);
	await sight("BOLT");
	await worker.phone.setAppState("background");
	await worker.pause(1200);
	await worker.phone.setAppState("active");
	await sight("BOLT");
	expect(await counted()).toEqual([1, null]);

	await sight("BOLT");
	await worker.tap("Scan again");
	await worker.sees(/: 2 pcs/);
	await sight("NUT", null);
	await worker.tap("Use NUT");
	await worker.sees(/Nut.*: 1 pcs/);
	expect(await counted()).toEqual([2, 1]);
});

test(
	"accept and reject can be felt apart, with the camera too",
	ON_PHONES,
	async ({ worker, plant, platform }) => {
		await atBolts({ worker, plant });
		async function feelOf(step, text) {
			const earlier = worker.device.calls.length;
			await step();
			await worker.sees(text);
			await worker.pause(800);
			return worker.device.calls
				.slice(earlier)
				.filter(({ module }) => /Haptics|Vibration/.test(module))
				.map(({ module, args }) => (module === "Vibration" ? args[0] : "haptic"));
		}
		const isIos = platform === "ios";
		expect(await feelOf(() => worker.scan("04252614"), /Bolt.*: 1 pcs/)).toEqual(["haptic"]);
		expect(await feelOf(() => worker.scan("PRÖBOLT"), /keyboard layout/)).toEqual(
			isIos ? [400, 400] : [600],
		);
		const sight = await openCamera(worker);
		expect(await feelOf(() => sight("NUT"), /Nut.*: 1 pcs/)).toEqual(isIos ? [400] : ["haptic"]);
	},
);

test(
	"a cancelled print is no error, and a printer's fault is",
	ON_PHONES,
	async ({ worker, plant }) => {
		const failWith = (code, message) => {
			const print = () => Promise.reject(Object.assign(new Error(message), { code }));
			worker.device.answers.ExpoPrint = { print };
		};
		await openRunningOrder({ worker, plant });
		failWith("ERR_PRINT_INCOMPLETE", "Printing did not complete");
		await worker.tapToPrint("Print batch record");
		await worker.seesNoError();
		failWith("ERR_PRINTING_JOB_FAILED", "Out of paper");
		await worker.tapToPrint("Print batch record");
		await worker.seesError("Out of paper");
	},
);

test(
	"a denied camera falls back to the wedge, with a link to settings",
	ON_PHONES,
	async ({ worker, plant }) => {
		const requestCameraPermissionsAsync = async () => ({ granted: false });
		worker.device.answers.ExpoCamera = { requestCameraPermissionsAsync };
		await worker.signIn(await plant.member("operator"));
		await worker.tap("Open camera");
		await worker.seesError("Camera access is denied");
		await worker.seesControl("External scanner", { checked: true });
		await worker.tap("Open settings");
		expect(worker.device.calls.filter(({ method }) => method === "openSettings")).toHaveLength(1);
	},
);

test(
	"the torch waits for the camera, and the screen stays awake",
	ON_PHONES,
	async ({ worker, plant }) => {
		await openRunningOrder({ worker, plant });
		await worker.tapEach("Open camera", "Torch on");
		const camera = await cameraOf(worker.phone);
		expect(camera.props.enableTorch).toBeFalsy();
		await worker.phone.send(camera, "topCameraReady");
		expect(camera.props.enableTorch).toBe(true);
		expect(worker.phone.callsTo("ExpoKeepAwake", "activate")).not.toEqual([]);
	},
);

test(
	"a camera that is opened for the next bag takes the same code again",
	ON_PHONES,
	async ({ worker, plant }) => {
		const order = await openRunningOrder(
			{ worker, plant },
			{ productId: (await plant.product({ baseUnit: "kg" })).id, plannedQty: 100 },
		);
		await worker.tap("Weigh output");
		for (let bag = 0; bag < 2; bag++) {
			const sight = await openCamera(worker);
			await sight("SC:S1;W:25;U:kg");
			await worker.tapEach("Close camera", "Confirm");
		}
		await expect.poll(async () => (await plant.get(order.path)).producedQty).toBe(50);
	},
);

test(
	"orders show in a time zone that the phone lacks",
	ON_PHONES,
	async ({ worker, plant, server }) => {
		await plant.order({ number: "MO-1", dueDate: inDays(-2) });
		// No engine knows this zone, as an older Android does not know Europe/Kyiv.
		await server.db.updateTable("companies").set({ timeZone: "Europe/Renamed" }).execute();
		await worker.signIn(await plant.operator());
		await worker.tap("Production");
		await worker.sees(/days? late/);
	},
);
