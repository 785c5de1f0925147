// The simulated supervisor: changes things behind the backs of offline devices, and settles the list.
import assert from "node:assert/strict";
import { definitionOf } from "../../rules/actions/index.js";
import { total } from "../../rules/quantities.js";
import { placeOf } from "../../rules/stock/lines.js";
import { DAY_MS } from "../../rules/time.js";
import { toLine } from "../../server/stock/lines.js";
import { csvApi } from "../support/csvApi.js";

const OPEN_ORDERS = "/production-orders?status=released,accepted,running,paused";
const ASKS_FOR_RECOUNT = ["recount_first", "too_unsure_to_book", "serial_in_stock"];
const CLOSING_PASSES = 3;
const MOST_OPEN = 6;
const REST_MS = 2 * DAY_MS;

/**
 * It takes back an entry that never came to be, as when a colleague stored it first. Or it is a step
 * that moves no stock, and is listed only for being over a week old.
 */
function isIdle(item) {
	const { undoes, changesBooks, partOf } = definitionOf(item);
	return (item.code === "not_found" && undoes) || !(changesBooks || partOf);
}

/** `note(what)` counts what happens. */
export function supervisorOf({ server, plant, world, shelves, jobs, clock, random, note }) {
	const { pick, between, chance } = random;
	let shipments = 0;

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

	async function finish({ id }) {
		shelves.orderEnds(id);
		const path = `/production-orders/${id}`;
		if (chance(0.7) && (await tryTo("completedBehind", "POST", `${path}/complete`))) return;
		await tryTo("cancelledBehind", "POST", `${path}/cancel`);
	}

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
		await recountFor(skipped);
	}

	/** Looks at all of each product that a refusal names, or at just the serials that it names. */
	async function recountFor(skipped) {
		const asking = skipped.filter(({ code }) => ASKS_FOR_RECOUNT.includes(code));
		if (asking.length === 0) return;
		note("recountedFirst");
		const words = new Set(asking.flatMap(({ message }) => message.split(/[ ,]/)));
		const isAskedFor = ({ productId, serial }) => words.has(serial ?? world.names.get(productId));
		// The shelves keep no tally of what goes by order, so there the count finds what the books have.
		const byOrder = server.db
			.selectFrom("stockLines")
			.selectAll()
			.where("productId", "in", world.byOrderIds);
		const inBooks = (await byOrder.execute()).map(toLine);
		await setBalances([...shelves.all(), ...inBooks].filter(isAskedFor));
	}

	/** Each box took its paper, whether or not its worker said so. What was booked is never taken twice. */
	async function bookTheRestAsPlanned() {
		const { productId, lineId } = world.asPlanned;
		for (const id of jobs.workedOn) {
			const { status, body: order } = await plant.send("GET", `/production-orders/${id}`);
			if (status === 200 && order.productId === productId)
				await plant.send("POST", `/production-orders/${id}/planned-uses`, { lineId });
		}
		jobs.workedOn.clear();
		assert.deepEqual((await book(await openItems())).skipped, []);
	}

	async function ship(productId, stock) {
		if (stock.length === 0) return;
		const lines = [{ productId, qtyBase: total(stock) }];
		const order = await plant.post("/pick-orders", { number: `SHIP-${++shipments}`, lines });
		const path = `/pick-orders/${order.id}/lines/${order.lines[0].id}/pick`;
		for (const { locationId, containerId, lot, serial, qtyBase: qty } of stock)
			await plant.post(path, { locationId, containerId, lot, serial, qty });
	}

	return {
		/** What was made leaves the plant, and finished work drops out of the working set. */
		async shipAndRest() {
			await clock.step();
			const stock = await plant.list("/stock-lines");
			for (const productId of [...world.madeIds, world.serialId])
				await ship(
					productId,
					stock.filter((line) => line.productId === productId),
				);
			shelves.shipSerials();
			await clock.pass(REST_MS);
		},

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
			// Where a clock jumped, an undo can stand before its entry, and goes through the next time.
			for (let pass = 0; pass < CLOSING_PASSES; pass++) {
				const items = await openItems();
				await recountFor((await book(items, true)).skipped);
				(await book(items)).done.forEach(() => note("booked"));
			}
			const left = await openItems();
			assert.deepEqual(
				left.filter((item) => !isIdle(item)).map(({ action, message }) => `${action}: ${message}`),
				[],
			);
			await plant.post("/refused-actions/settle", {
				ids: left.map(({ id }) => id),
				decision: "dismiss",
			});
			await finishOrders(0);
			await bookTheRestAsPlanned();
		},
	};
}
