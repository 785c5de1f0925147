// How much a device fetches, and that pages add up to the server's state.
import assert from "node:assert/strict";
import { test } from "node:test";
import { deduct, undoDeduction } from "../../rules/actions/components.js";
import { addToContainer } from "../../rules/actions/containers.js";
import { resolveScan } from "../../rules/resolveScan.js";
import { DAY_MS, isoTime } from "../../rules/time.js";
import { beginEpochs } from "../../server/companies/epochs.js";
import { checkShowsServerState } from "../simulation/checks.js";
import { Handheld, handheldOf, until } from "../support/handheld.js";
import { importOrders, importProducts, importStock } from "../support/largePlant.js";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";

const server = await serverForSuite();
/** More than two pages a table. */
const MANY = 4100;
const PAGES = "/working-set/pages";

async function largePlant() {
	const plant = await createPlant(server);
	await importProducts(server, plant, MANY);
	await importStock(server, plant, MANY, 10);
	const [first] = await plant.list("/products?q=BULK-0");
	return { plant, first };
}

/** Lets a handheld have `count` more pages and loses the rest. Gives the pages that it got. */
function allowPages(handheld, count) {
	const pages = [];
	handheld.fateOf = ({ url, params }) => {
		if (url !== PAGES) return "delivered";
		if (pages.length === count) return "lost";
		pages.push(params.page);
	};
	return pages;
}

/** A new handheld whose first download is cut after `count` pages. */
async function cutOffAfter(context, plant, count) {
	const handheld = new Handheld(server, plant);
	await handheld.signIn(plant, ["supervisor"]);
	context.after(() => handheld.sync.stop());
	const pages = allowPages(handheld, count);
	assert.equal(await handheld.sync.refresh(), false);
	return { handheld, pages };
}

const stockOf = ({ view }, { id }) =>
	view.stockLines.by("product", id).map(({ qtyBase }) => qtyBase);
const savedPages = ({ saved }) => [...saved.keys()].filter((key) => key.includes("/download/"));

test("a first download resumes after a cut and both restarts, and ends as the books stand", async (t) => {
	const { plant, first } = await largePlant();
	const { handheld, pages } = await cutOffAfter(t, plant, 6);
	assert.equal(handheld.queue.download.progress(), (MANY + 2000) / (2 * MANY));
	assert.deepEqual(handheld.view.products.all(), []);

	await importStock(server, plant, 3000, 0);
	await plant.patch(`/products/${first.id}`, { name: "Renamed" });
	await beginEpochs(server.db);
	await handheld.restart();
	const later = allowPages(handheld, Infinity);
	assert.equal(await handheld.sync.refresh(), true);
	assert.deepEqual(
		later.filter((page) => pages.includes(page)),
		[],
	);
	assert.equal(handheld.view.products.get(first.id).name, "Renamed");
	assert.equal(handheld.view.stockLines.all().length, MANY - 3000);
	await checkShowsServerState(handheld);
	await handheld.queue.saveSnapshot();
	assert.deepEqual(savedPages(handheld), []);
});

test("a page that was kept from a colleague's download leaves no emptied line behind", async (t) => {
	const { plant } = await largePlant();
	await handheldOf(t, { server, plant });
	await importStock(server, plant, 100, 0);
	const later = await handheldOf(t, { server, plant });
	assert.equal(later.view.stockLines.all().length, MANY - 100);
});

test("during a large catch-up, work is sent and each action shows once", async (t) => {
	const { plant, first } = await largePlant();
	const order = await plant.runningOrder(await plant.operator());
	const handheld = await handheldOf(t, { server, plant });
	const take = (qty) =>
		handheld.sync.perform(
			deduct,
			{ id: order.id },
			{ productId: first.id, locationId: plant.shelf.id, qty },
		);
	const shown = () => [...stockOf(handheld, first), handheld.view.orders.get(order.id).uses.length];

	await importStock(server, plant, MANY, 50);
	allowPages(handheld, 1);
	await handheld.sync.refresh();
	await take(1);
	await until(() => handheld.unsynced.length === 0);
	allowPages(handheld, 1);
	await handheld.sync.refresh();
	assert.deepEqual(shown(), [9, 1]);

	handheld.fateOf = ({ method }) => (method === "post" ? "replyLost" : "lost");
	await take(2);
	await until(() => handheld.unsynced[0].lastError);
	await handheld.queue.saveSnapshot();
	await handheld.restart();
	assert.deepEqual(shown(), [7, 2]);
	handheld.fateOf = ({ method }) => (method === "post" ? "lost" : "delivered");
	await handheld.sync.refresh();
	assert.deepEqual(shown(), [47, 2]);
	await handheld.settle();
	assert.deepEqual([...shown(), await plant.balance(first)], [47, 2, 47]);
	await checkShowsServerState(handheld);
});

test("pages from a history that a restore has undone make the device start over", async () => {
	const plant = await createPlant(server);
	const { cursor, readAt } = await plant.get("/working-set?inParts=true");
	const isWhole = async (rev) =>
		(await plant.get(`/working-set?cursor=${cursor}&seen=${readAt.epoch}_${rev}`)).whole;
	assert.deepEqual([await isWhole(readAt.rev), await isWhole(readAt.rev + 1)], [false, true]);
});

test("a download goes by the roles that its user has at its end", async (t) => {
	const { plant } = await largePlant();
	await plant.order();
	const member = await plant.member("operator");
	const { handheld } = await cutOffAfter(t, { ...plant, ...member }, 1);
	await plant.patch(`/memberships/${member.userId}`, { roles: ["picker"] });
	await handheld.settle();
	assert.deepEqual([handheld.view.orders.all(), handheld.view.stockLines.all().length], [[], MANY]);
});

test("orders with long recipes come in answers of under 5 MB, to those who may have them", async () => {
	const plant = await createPlant(server);
	await importOrders(server, plant, 900, 100);

	const sizes = [];
	async function read(path) {
		const answer = await plant.get(path);
		sizes.push(JSON.stringify(answer).length);
		return answer;
	}
	const { more } = await read("/working-set?inParts=true");
	const downloaded = [];
	for (let [{ page }] = more; page;) {
		const { changes, next } = await read(`${PAGES}?page=${page}`);
		downloaded.push(...changes.orders.map(({ number }) => number));
		page = next;
	}
	assert.ok(sizes.reduce((sum, size) => sum + size) > 5e6);
	for (const sort of ["number", "lateness"]) {
		const listed = [];
		for (let cursor = ""; cursor !== null;) {
			const page = await read(`/production-orders?limit=1000&sort=${sort}&cursor=${cursor}`);
			listed.push(...page.items.map(({ number }) => number));
			cursor = page.nextCursor;
		}
		assert.deepEqual(listed.sort(), downloaded.sort());
	}
	assert.equal(new Set(downloaded).size, 900);
	assert.deepEqual(await read("/working-set/orders?since=0"), { items: null });
	assert.ok(Math.max(...sizes) < 5e6);

	const refusal = async (client, path) => (await client.send("GET", path)).body.code;
	const firstPage = `${PAGES}?page=${more[0].page}`;
	assert.equal(await refusal(plant, "/working-set"), "working_set_in_parts");
	assert.equal(await refusal(await plant.member("picker"), firstPage), "role_missing");
	assert.equal(await refusal(plant, `${PAGES}?page=e30`), "malformed");
	assert.deepEqual((await (await createPlant(server)).get(firstPage)).changes.orders, []);
});

test("a page is read once for all who ask, and not for a device that has gone", async (t) => {
	const { plant } = await largePlant();
	const [{ page: givenUp }, { page }] = (await plant.get("/working-set?inParts=true")).more;
	const reads = t.mock.method(server.db, "transaction");
	const hangUp = ({ socket }) => socket.destroy();
	server.app.server.once("request", hangUp);
	await assert.rejects(plant.get(`${PAGES}?page=${givenUp}`));
	await plant.get(`${PAGES}?page=${page}`);
	await plant.get(`${PAGES}?page=${page}`);
	assert.equal(reads.mock.callCount(), 1);
});

test("an import of unchanged rows wakes no device", async (t) => {
	const plant = await createPlant(server);
	const importAll = async () => {
		await importProducts(server, plant, 3);
		await importStock(server, plant, 3, 10);
	};
	const send = t.mock.method(server.app.hints, "send");
	const topics = () =>
		send.mock.calls.flatMap(({ arguments: [id, sent] }) =>
			id === plant.company.id ? [...sent] : [],
		);
	await importAll();
	assert.deepEqual(topics(), ["catalogue", "stock"]);
	await importAll();
	assert.deepEqual(topics(), ["catalogue", "stock"]);
});

test("after a deduction or an undo on a long order, a device fetches only that entry", async (t) => {
	const plant = await createPlant(server);
	const part = await plant.product();
	await plant.stock(part, 1000);
	const order = await plant.runningOrder(await plant.operator());
	const use = { productId: part.id, locationId: plant.shelf.id, qty: 1 };
	const take = (id) => plant.post(`${order.path}/component-uses`, { ...use, id });
	for (let n = 0; n < 20; n++) await take(`use-number-${n}`);
	const handheld = await handheldOf(t, { server, plant });
	const { cursor, rev } = handheld.queue.state().snapshot;

	await take("latest-use");
	await handheld.sync.perform(undoDeduction, { id: order.id, useId: "use-number-3" }, {});
	await handheld.settle();
	const { changes } = await plant.get(`/working-set?inParts=true&cursor=${cursor}`);
	const { items } = await plant.get(`/working-set/orders?inParts=true&since=${rev}`);
	for (const [{ uses }] of [changes.orders, items]) {
		assert.deepEqual(
			uses.map(({ id, reversed }) => [id, reversed]),
			[
				["use-number-3", true],
				["latest-use", false],
			],
		);
	}
	assert.deepEqual(handheld.view.orders.get(order.id).uses, (await plant.get(order.path)).uses);
});

test("a device gets the packages that are in use, and any other once it is scanned or filled", async (t) => {
	const plant = await createPlant(server);
	const part = await plant.product();
	const order = await plant.runningOrder(await plant.operator());
	const pack = (code, fields) => plant.container({ code, kind: "package", ...fields });
	const fill = ({ id }, qty) => plant.stock(part, qty, { locationId: null, containerId: id });
	await plant.container({ code: "EMPTY-BIN" });
	await plant.patch(`/containers/${(await plant.container({ code: "SCRAPPED" })).id}`, {
		archived: true,
	});
	const carton = await pack("CARTON");
	const packages = [await pack("FULL", { parentId: carton.id })];
	for (const code of ["DRAWN", "EMPTIED", "REFILLED"]) packages.push(await pack(code));
	for (const one of packages) await fill(one, 5);
	const [, drawn, emptied, refilled] = packages;
	await plant.post(`${order.path}/component-uses`, {
		productId: part.id,
		containerId: drawn.id,
		qty: 5,
	});
	for (const one of [emptied, refilled]) await fill(one, 0);
	await pack("NEVER-FILLED");
	await server.db
		.updateTable("containers")
		.set({ updatedAt: isoTime(Date.now() - 8 * DAY_MS) })
		.where("companyId", "=", plant.company.id)
		.execute();
	await pack("JUST-LABELLED");
	await plant.stock(part, 3);

	const handheld = await handheldOf(t, { server, plant });
	const held = () => handheld.view.containers.all().map(({ code }) => code);
	const inUse = ["CARTON", "DRAWN", "EMPTY-BIN", "FULL", "JUST-LABELLED"];
	assert.deepEqual(held().sort(), inUse);

	await fill(refilled, 2);
	await handheld.settle();
	await handheld.sync.findContainers([`ct:${emptied.id}`, "]C1never-filled", "NO-SUCH-CODE"]);
	await handheld.queue.saveSnapshot();
	await handheld.restart();
	assert.deepEqual(held().sort(), [...inUse, "EMPTIED", "NEVER-FILLED", "REFILLED"].sort());
	const [{ container }] = resolveScan(handheld.view, "EMPTIED");
	await handheld.sync.perform(addToContainer, { id: container.id }, { productId: part.id, qty: 3 });
	await handheld.settle();
	assert.equal((await plant.get(`/containers/${emptied.id}`)).lines[0].qtyBase, 3);

	const stranger = await createPlant(server);
	const scans = [`CT:${emptied.id}`, "EMPTIED"];
	assert.deepEqual(await stranger.post("/working-set/containers", { scans }), { containers: [] });
});
