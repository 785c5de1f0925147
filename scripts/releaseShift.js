// The shift that fills a release's device: every kind of action and every state, on the demo's data.
import { ownerOf } from "../client/services/server/queryKeys.js";
import { deduct, returnComponent, undoDeduction } from "../rules/actions/components.js";
import {
	addToContainer,
	moveContainer,
	moveStock,
	removeFromContainer,
} from "../rules/actions/containers.js";
import {
	countEntry,
	countMissing,
	countNote,
	countRemark,
	finishLocation,
	removeCountEntries,
	sendBack,
} from "../rules/actions/counts.js";
import { dropLesson, tieBarcode, weighSample } from "../rules/actions/countLessons.js";
import { countNow } from "../rules/actions/countNow.js";
import {
	acceptOrder,
	cancelOrder,
	completeOrder,
	noteOrder,
	pauseOrder,
	register,
	startOrder,
	stepOrders,
} from "../rules/actions/orders.js";
import {
	correctProduced,
	output,
	scrap,
	undoOutputEntry,
	undoScrapEntry,
} from "../rules/actions/output.js";
import { plannedUse } from "../rules/actions/plannedUse.js";
import { closeLineShort, pick, pickParts } from "../rules/actions/picking.js";
import { storeLine, storeManyLines } from "../rules/actions/putaway.js";
import { fold } from "../rules/text.js";

const TABLES = ["workCenters", "locations", "products", "containers", "orders", "counts"];

/** Gives the id of the record with a code, SKU or number. */
const idsIn = (view) => (code) => TABLES.flatMap((name) => view[name].by("code", fold(code)))[0].id;

/** Leaves an action failed, one done in part, one set aside and one unanswered. */
async function workOnWeakWifi(handheld, act, id, api) {
	async function send(fate, ...given) {
		handheld.fateOf = ({ method }) => (method === "post" ? fate : "lost");
		const action = await act(...given);
		await handheld.sync.wake();
		return action;
	}
	const sugar = { productId: id("SUGAR"), locationId: id("A-02"), lot: "SU-0460" };
	const uses = `/production-orders/${id("MO-1002")}/component-uses`;
	await api.post(uses, { ...sugar, qty: 45, id: "taken-meanwhile" });
	await send("delivered", deduct, { id: id("MO-1002") }, { ...sugar, qty: 10, seenQty: 50 });
	await send("delivered", startOrder, { id: id("MO-1002") });

	const orderIds = ["MO-2002", "MO-2003"].map(id);
	await send("delivered", stepOrders, {}, { action: "start", orderIds });
	const brackets = id("MO-2003");
	await api.post(`/production-orders/${brackets}/output`, { addQty: 5 });
	const outputs = { [brackets]: { producedQty: 12, seenQty: 0 } };
	await send("delivered", stepOrders, {}, { action: "complete", orderIds: [brackets], outputs });
	const plates = { productId: id("PLATE"), containerId: id("BIN-30"), qty: 10 };
	const { key } = await send("replyLost", deduct, { id: id("MO-2002") }, { ...plates });
	await handheld.sync.setAside(key);
	const nuts = { productId: id("NUT-M8"), locationId: id("B-01"), qty: 80 };
	await send("replyLost", deduct, { id: id("MO-2001") }, { ...nuts });
	return `${uses}/taken-meanwhile/reverse`;
}

async function produce(act, id) {
	const orderId = id("MO-1003");
	const oats = { productId: id("OATS"), containerId: id("PAL-100"), lot: "OT-2612" };
	await act(register, {}, { workCenterId: id("BLEND") });
	await act(acceptOrder, { id: orderId });
	await act(stepOrders, {}, { action: "start", orderIds: [orderId, id("MO-1004")] });
	await act(pauseOrder, { id: id("MO-1004") }, { reason: "Cleaning" });
	await act(startOrder, { id: id("MO-1004") });
	await act(cancelOrder, { id: id("MO-1005") });
	for (const [kind, undo, mistaken, right] of [
		[
			deduct,
			undoDeduction,
			{ ...oats, qty: 2, unitCode: "sack" },
			{ ...oats, scaleCode: "SC:S1;W:63.6;U:kg", tareKg: 1.2 },
		],
		[output, undoOutputEntry, { addQty: 9 }, { weightKg: 98.5 }],
		[scrap, undoScrapEntry, { qty: 15, reason: "Spilled" }, { qty: 1.5, reason: "Spilled" }],
	]) {
		const { key } = await act(kind, { id: orderId }, mistaken);
		await act(undo, { id: orderId, [undo.paramNames[1]]: key });
		await act(kind, { id: orderId }, right);
	}
	const { key: useId } = await act(deduct, { id: orderId }, { ...oats, weightKg: 2 });
	await act(returnComponent, { id: orderId, useId }, { weightKg: 0.5 });
	await act(noteOrder, { id: orderId }, { text: "The sieve needs a look" });
	await act(output, { id: orderId }, { store: true, storeQty: 50 });
	await act(plannedUse, { id: orderId }, { lineId: id("COCOA") });
	const ending = { seenQty: 98.5, outputLocationId: id("FG-02"), remainder: true };
	await act(completeOrder, { id: orderId }, ending);
	await act(correctProduced, { id: orderId }, { producedQty: 98, reason: "Weighed again" });
}

async function pickAndStore(act, id, view) {
	const [order] = view.pickOrders.by("code", fold("PO-3001"));
	const lineOf = (sku) => ({
		id: order.id,
		lineId: order.lines.find(({ productId }) => productId === id(sku)).id,
	});
	const motor = { locationId: id("B-03"), serial: "GM-1002", suggestedSerial: "GM-1001", qty: 1 };
	await act(pick, lineOf("MOTOR"), motor);
	const pallet = { locationId: id("A-01"), containerId: id("PAL-100") };
	const oats = (lot, qty) => ({ ...pallet, lot, suggestedLot: lot, qty });
	await act(pickParts, lineOf("OATS"), { parts: [oats("OT-2611", 32), oats("OT-2612", 43)] });
	await act(closeLineShort, lineOf("BAG-5KG"), { locationId: id("A-03") });

	const tub = { id: id("TUB-1") };
	const bags = { productId: id("BAG-5KG") };
	await act(addToContainer, tub, { ...bags, qty: 2, unitCode: "bundle", seenQty: 450 });
	await act(removeFromContainer, tub, { ...bags, qty: 30, seenQty: 100 });
	await act(
		moveStock,
		{},
		{ ...bags, locationId: id("A-03"), toLocationId: id("A-02"), qty: 20, seenQty: 380 },
	);
	await act(moveContainer, tub, { locationId: id("FG-01") });

	const [{ id: receiptId, lines }] = view.receipts.by("code", fold("GR-4002"));
	for (const locationId of ["A-03", "B-02"].map(id)) {
		const here = lines.filter(({ targetLocationId }) => targetLocationId === locationId);
		const lineIds = here.map((line) => line.id);
		if (lineIds.length > 1) await act(storeManyLines, { id: receiptId }, { lineIds, locationId });
		else await act(storeLine, { id: receiptId, lineId: lineIds[0] }, { locationId });
	}
}

async function count(act, id) {
	const params = { id: id("IC-HARDWARE") };
	const locationId = id("B-01");
	const bolts = { locationId, productId: id("BOLT-M8-30") };
	await act(countEntry, params, { ...bolts, mode: "set", qty: 4, unitCode: "box", unmarked: true });
	const { key } = await act(countEntry, params, { ...bolts, mode: "add", qty: 7 });
	await act(removeCountEntries, { ...params, entryId: key });
	await act(countMissing, params, { lines: [{ locationId, productId: id("WASHER-M8") }] });
	await act(countNote, params, { locationId, note: "A drum with no label" });
	await act(countRemark, params, { ...bolts, note: "Rusty" });
	const productId = id("NUT-M8");
	await act(sendBack, params, { lines: [{ locationId, productId }] });
	await act(weighSample, params, { productId, qty: 20, weightKg: 0.1 });
	const { decision } = await act(tieBarcode, params, { productId, barcode: "NUTS" });
	await act(dropLesson, params, { lesson: decision.records.countLessons[0].id });
	await act(finishLocation, params, { locationId });
	await act(countNow, {}, { locationId: id("A-02") });
}

/** Gives the path of the request after which the failed action can be retried. */
export async function fillQueue(handheld, api) {
	const act = handheld.sync.perform;
	const id = idsIn(handheld.view);
	handheld.fateOf = () => "lost";
	const remedy = await workOnWeakWifi(handheld, act, id, api);
	handheld.fateOf = () => "lost";
	for (const work of [produce, pickAndStore, count]) await work(act, id, handheld.view);
	return remedy;
}

/** Remembers the session, and changes every preference from its default. */
export async function fillStores({ session, view }, { account, preferences }) {
	const { address, company } = session;
	const id = idsIn(view);
	await account.setState({
		session,
		address,
		serverName: company.serverName,
		companyName: company.name,
	});
	const personal = Object.entries({
		orderDisplay: {
			columns: ["product", "progress"],
			sortField: "number",
			sortDir: "desc",
			statusFilter: ["running", "paused"],
		},
		route: { bySequence: false, zone: "Dry goods", rule: "fifo" },
		groupByProduct: true,
		tares: { [id("OATS")]: 1.2 },
		recentProducts: [id("BOLT-M8-30")],
		labelPaper: "letter",
	}).map(([name, value]) => [`${ownerOf(session)}/${name}`, value]);
	await preferences.setState({
		theme: "light",
		textScale: 1.15,
		scannerMode: "wedge",
		personal: Object.fromEntries(personal),
	});
}
