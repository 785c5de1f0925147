// The simulated supervisor: changes things behind the backs of offline devices, and settles the list.
import assert from "node:assert/strict";
import { definitionOf } from "../../rules/actions/index.js";
import { placeOf } from "../../rules/stock/lines.js";
import { csvApi } from "../support/csvApi.js";

const OPEN_ORDERS = "/production-orders?status=released,accepted,running,paused";
const MOST_OPEN = 6;

/** `note(what)` counts what happens. */
export function supervisorOf({ server, plant, world, shelves, clock, random, note }) {
	const { pick, between, chance } = random;

	/** What a supervisor sees at a shelf is plainly after one action, and before the next. */
	async function looking(lines, tell) {
		await clock.step();
		shelves.observe(lines);
		await tell();
		await clock.step();
	}

	/** Emptied lines go first, so that a serial is never in two places. */
	const setBalances = (lines) =>
		looking(lines, async () => {
			for (const line of [...lines].sort((a, b) => a.qtyBase - b.qtyBase)) {
				await plant.post("/stock-adjustments", { ...placeOf(line), qtyBase: line.qtyBase });
			}
		});

	async function tryTo(what, method, path, body = {}) {
		const { status, body: answer } = await plant.send(method, path, body);
		assert.ok([200, 409, 422].includes(status), `${what}: ${answer.message}`);
		if (status === 200) note(what);
		return status === 200;
	}

	const finish = async ({ id }) =>
		(chance(0.7) &&
			(await tryTo("completedBehind", "POST", `/production-orders/${id}/complete`))) ||
		tryTo("cancelledBehind", "POST", `/production-orders/${id}/cancel`);

	async function finishOrders(kept) {
		const open = await plant.list(OPEN_ORDERS);
		while (open.length > kept) await finish(open.splice(between(0, open.length - 1), 1)[0]);
	}

	/** Edits one document, and archives those that have piled up. */
	async function changeDocuments(path, status, editLines) {
		const open = await plant.list(`${path}?status=${status}`);
		for (const { id } of open.slice(0, -2))
			await tryTo("archivedBehind", "PATCH", `${path}/${id}`, { archived: true });
		const { id, lines } = open.at(-1) ?? {};
		if (id) await tryTo("editedBehind", "PATCH", `${path}/${id}`, { lines: editLines(lines) });
	}

	const withoutOne = (lines) => lines.slice(lines.length > 1 ? 1 : 0);
	const withOtherQuantities = (lines) =>
		lines.map((line) =>
			line.status === "pending" && !line.serial ? { ...line, qtyBase: between(5, 20) } : line,
		);

	/** The stock export, with one row put right. */
	async function importStock() {
		const files = csvApi(server, plant);
		const loose = shelves.all().filter((line) => line.locationId && !line.serial);
		const changed = pick(loose);

		const isOther = (line) =>
			["productId", "locationId", "lot"].some((name) => line[name] !== changed[name]);
		const rowOf = ({ productId, locationId, lot, qtyBase }) =>
			[world.codes.get(productId), world.codes.get(locationId), lot, qtyBase].join();
		await looking([changed], async () => {
			const booked = await plant.list(`/stock-lines?productId=${changed.productId}`);
			const unchanged = booked.filter((line) => !line.containerId && isOther(line));
			await files.imports("stock", ["sku,location,lot,qty", ...[changed, ...unchanged].map(rowOf)]);
		});
		note("imported");
	}

	async function postCounts() {
		for (const { id } of await plant.list("/counts?status=open")) {
			if (await tryTo("countPosted", "POST", `/counts/${id}/post`)) continue;
			await plant.patch(`/counts/${id}`, { archived: true });
			note("recountAsked");
		}
	}

	const openItems = () => plant.list("/refused-actions?status=open");

	/** Output that a worker set is read as added, since the simulated ones only ever add. */
	function book(items, dryRun) {
		const ids = items.map(({ id }) => id);
		const readings = Object.fromEntries(ids.map((id) => [id, "add"]));
		return plant.post("/refused-actions/settle", { ids, decision: "book", readings, dryRun });
	}

	/** While devices may still have work to send, stock that the books lack may be on its way. */
	async function bookWhatIsPlain() {
		const items = await openItems();
		const { stock } = await book(items, true);
		const short = new Set(
			stock.filter(({ foundQty }) => foundQty > 0).map(({ productId }) => productId),
		);
		const plain = items.filter(({ productId }) => !short.has(productId));
		if ((await book(plain, true)).stock.some(({ foundQty }) => foundQty > 0)) return;
		const { done, skipped } = await book(plain);
		done.forEach(() => note("booked"));
		await recountFor(plain, skipped);
	}

	async function recountFor(items, skipped) {
		const asking = new Set(
			skipped.filter(({ code }) => code === "recount_first").map(({ id }) => id),
		);
		if (asking.size === 0) return;
		note("recountedFirst");
		const productIds = new Set(
			items.filter(({ id }) => asking.has(id)).map(({ productId }) => productId),
		);
		await setBalances(
			shelves.all().filter(({ productId }) => productIds.has(productId) || productIds.has(null)),
		);
	}

	return {
		async round() {
			await finishOrders(MOST_OPEN);
			await changeDocuments("/pick-orders", "open,in_progress", withoutOne);
			await changeDocuments("/receipts", "pending", withOtherQuantities);
			await setBalances([pick(shelves.all().filter(({ serial }) => !serial))]);
			if (chance(0.5)) await importStock();
			await postCounts();
			await bookWhatIsPlain();
			await world.releaseWork();
		},

		/** Once every device has sent all that it had. */
		async closeTheBooks() {
			const items = await openItems();
			await recountFor(items, (await book(items, true)).skipped);
			const { done } = await book(items);
			done.forEach(() => note("booked"));
			// Where a clock jumped, an undo can stand before its entry, and goes through the second time.
			await book(await openItems());
			// What is left takes back an entry that never came to be, as when a colleague stored it first.
			const left = await openItems();
			const isIdleUndo = (item) => item.code === "not_found" && definitionOf(item).undoes;
			assert.deepEqual(
				left
					.filter((item) => !isIdleUndo(item))
					.map(({ action, message }) => `${action}: ${message}`),
				[],
			);
			await plant.post("/refused-actions/settle", {
				ids: left.map(({ id }) => id),
				decision: "dismiss",
			});
			await finishOrders(0);
		},
	};
}
