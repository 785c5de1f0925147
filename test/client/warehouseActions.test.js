// What a device shows after offline warehouse work is what the server then books.
import assert from "node:assert/strict";
import { test } from "node:test";
import { ACTIONS } from "../../client/services/actions/index.js";
import { applyAction } from "../../client/services/queue/overlay.js";
import { locationIdOf } from "../../rules/facts/stock.js";
import { draftOf, viewOf } from "../../rules/facts/view.js";
import { outcomeOf } from "../../rules/refusal.js";
import { placeKey } from "../../rules/stock/lines.js";
import { isoTime } from "../../rules/time.js";
import { createPlant } from "../support/plant.js";
import { seeded } from "../support/seeded.js";
import { serverForSuite } from "../support/suite.js";
import { inDays, pickOrderOf, receiptOf } from "../support/warehouse.js";

const server = await serverForSuite();
const TRIES = 250;

async function fetchView(member) {
	const { changes, me } = await member.get("/working-set");
	return viewOf({ ...changes, me: [me] });
}

const factsIn = (view) =>
	[
		...view.stockLines.all().map((line) => [placeKey(line), line.qtyBase, line.expiry]),
		...view.containers.all().map(({ id, parentId, locationId }) => [id, parentId, locationId]),
		...[...view.pickOrders.all(), ...view.receipts.all()].flatMap(({ lines }) =>
			lines.map((line) => [line.id, line.pickedQty, line.storedLocationId]),
		),
	]
		.map(String)
		.sort();

/** Fills a plant, and gives for each kind of action a way to make up its input. */
async function randomInputs(plant, { pick, between }) {
	const places = [plant.shelf, await plant.location()];
	const bins = [await plant.container(), await plant.container(), await plant.container()];
	const [bolt, flour, motor] = await Promise.all(
		["none", "batch", "serial"].map((tracking) => plant.product({ tracking, divisible: true })),
	);
	const goods = [1, 2, 3].flatMap((n) => [
		[bolt, 9],
		[flour, 7.5, { lot: `L${n % 2}`, expiry: inDays(10 + (n % 2)) }],
		[motor, 1, { serial: `S${n}` }],
	]);
	// The last line stays pending, so that the receipt stays on the device.
	const receipt = await receiptOf(plant, [...goods, [bolt, 1]]);
	const order = await pickOrderOf(
		plant,
		[bolt, flour, motor].map((product) => [product, 99]),
	);

	function anyGoods() {
		const [{ id: productId }, , { lot, serial } = {}] = pick(goods);
		return { productId, lot, serial, qty: pick([0.1, 1, 1, 4]) };
	}
	const transfer = () => ({ containerId: pick(bins).id, ...anyGoods() });
	return {
		store: () => ({
			receiptId: receipt.id,
			lineIds: Array.from({ length: between(1, 2) }, () => pick(receipt.lines.slice(0, -1)).id),
			locationId: pick(places).id,
		}),
		addToContainer: transfer,
		removeFromContainer: transfer,
		moveContainer: () => ({
			containerId: pick(bins).id,
			...pick([{ parentId: pick(bins).id }, { locationId: pick(places).id }]),
		}),
		pick(view) {
			const { productId, ...taken } = anyGoods();
			const holder = pick([{ containerId: pick(bins).id }, { locationId: pick(places).id }]);
			return {
				orderId: order.id,
				lineId: order.lines.find((line) => line.productId === productId).id,
				parts: [{ ...taken, ...holder, locationId: locationIdOf(view, holder) }],
			};
		},
	};
}

for (const seed of [1, 2, 3]) {
	test(`the server books all that a device accepted, to the same end (seed ${seed})`, async () => {
		const plant = await createPlant(server);
		const random = seeded(seed);
		const inputs = await randomInputs(plant, random);
		const kinds = Object.keys(inputs);
		const queued = [];
		let view = await fetchView(plant);
		for (let i = 0; i < TRIES; i++) {
			const kind = random.pick(kinds);
			const draft = draftOf(view);
			outcomeOf(() => {
				const action = { kind, at: isoTime(), ...ACTIONS[kind].create(view, inputs[kind](view)) };
				applyAction(draft, action);
				queued.push(action);
				view = draft;
			});
		}
		for (const { path, body, at } of queued) await plant.post(path, { ...body, at });
		assert.deepEqual(new Set(queued.map(({ kind }) => kind)), new Set(kinds));
		assert.deepEqual(factsIn(view), factsIn(await fetchView(plant)));
	});
}
