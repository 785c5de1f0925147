// What every kind of record shares: lists, search, archiving, duplicates and error statuses.
import assert from "node:assert/strict";
import { test } from "node:test";
import { isoTime } from "../../rules/time.js";
import { createPlant, PASSWORD } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";

const server = await serverForSuite();
const plant = await createPlant(server);

const statusOf = async (...request) => (await plant.send(...request)).status;
const skusFound = async (query) =>
	(await plant.list(`/products?${new URLSearchParams(query)}`)).map(({ sku }) => sku);

test("pages give each record once, in an order that no locale changes", async () => {
	const codes = ["p 2", "P-1", "p1", "P10", "P_1", "Pz", "Pé"];
	for (const code of codes.toReversed()) await plant.location({ code, zone: "Paged" });
	const pages = [];
	for (let cursor = ""; cursor !== null;) {
		const { items, nextCursor } = await plant.get(`/locations?q=paged&limit=3&cursor=${cursor}`);
		pages.push(items.map(({ code }) => code));
		cursor = nextCursor;
		await plant.location({ zone: "Paged" });
	}
	assert.deepEqual(pages, [codes.slice(0, 3), codes.slice(3, 6), codes.slice(6)]);
});

test("codes are listed as people count, also across pages", async () => {
	const codes = ["R-02", "R-2", "R-2-9", "R-2-10", "R-10", "R-999999999999", "R-1000000000000"];
	for (const code of codes.toReversed()) await plant.location({ code, zone: "Counted" });
	const listed = [];
	for (let cursor = ""; cursor !== null;) {
		const page = await plant.get(`/locations?q=counted&limit=1&cursor=${cursor}`);
		listed.push(page.items[0].code);
		cursor = page.nextCursor;
	}
	assert.deepEqual(listed, codes);
});

test("a page holds 100 by default, and a full last page has no cursor", async () => {
	for (let i = 0; i < 101; i++) await plant.location({ zone: "Many" });
	const first = await plant.get("/locations?q=many");
	assert.equal(first.items.length, 100);
	const last = await plant.get(`/locations?q=many&limit=1&cursor=${first.nextCursor}`);
	assert.deepEqual([last.items.length, last.nextCursor], [1, null]);
	for (const query of ["limit=0", "limit=1001", "limit=ten", "cursor=%2A"]) {
		assert.equal(await statusOf("GET", `/locations?${query}`), 400, query);
	}
});

test("search takes words in any order, case and accent, and wildcards as text", async () => {
	await plant.product({ sku: "CREAM", name: "Crème fraîche 30%", barcodes: ["4006381333931"] });
	await plant.product({ sku: "CREAM_30", name: "Sour cream 305" });
	assert.deepEqual(await skusFound({ q: " FRAICHE  crème " }), ["CREAM"]);
	assert.deepEqual(await skusFound({ q: "4006381333931" }), ["CREAM"]);
	assert.deepEqual(await skusFound({ q: "30%" }), ["CREAM"]);
	assert.deepEqual(await skusFound({ q: "cream_" }), ["CREAM_30"]);
	assert.deepEqual(await skusFound({ q: "baker's \\ !" }), []);
});

test("a change keeps the fields that it does not name, and null clears one", async () => {
	const product = await plant.product({
		units: [{ code: "lb", factor: 0.453592292 }],
		unitWeightKg: 0.0125,
	});
	const path = `/products/${product.id}`;
	const renamed = await plant.patch(path, { name: "Renamed" });
	assert.deepEqual(renamed, { ...product, name: "Renamed", version: 2 });
	const cleared = await plant.patch(path, { unitWeightKg: null });
	assert.deepEqual([cleared.unitWeightKg, cleared.units[0].factor], [null, 0.453592292]);
	assert.deepEqual(await plant.get(`/products/${product.id.toUpperCase()}`), cleared);
});

test("an archived record leaves lists and new work, stays readable, and can come back", async () => {
	const { id } = await plant.product({ sku: "RETIRED" });
	await plant.patch(`/products/${id}`, { archived: true });
	assert.deepEqual(await skusFound({ q: "retired" }), []);
	assert.deepEqual(await skusFound({ q: "retired", archived: true }), ["RETIRED"]);
	assert.equal((await plant.get(`/products/${id}`)).archived, true);
	await assert.rejects(plant.order({ productId: id }), /422 RETIRED is archived/);
	await plant.patch(`/products/${id}`, { archived: false });
	assert.equal((await plant.order({ productId: id })).status, "released");
});

test("a key is unique in its company, whatever its case and spaces", async () => {
	const { id: productId } = await plant.product();
	const lines = [{ productId, qtyBase: 1, targetLocationId: plant.shelf.id }];
	const kinds = [
		["/locations", "code", {}],
		["/work-centers", "code", { name: "Line" }],
		["/products", "sku", { name: "Part", baseUnit: "pcs" }],
		["/containers", "code", { kind: "package", locationId: plant.shelf.id }],
		["/memberships", "email", { name: "Picker", password: PASSWORD, roles: ["picker"] }],
		[
			"/production-orders",
			"number",
			{ productId, workCenterId: plant.workCenter.id, plannedQty: 1 },
		],
		["/pick-orders", "number", { lines }],
		["/receipts", "number", { lines }],
	];
	for (const [path, key, rest] of kinds) {
		await plant.post(path, { ...rest, [key]: "one@key" });
		const other = await plant.post(path, { ...rest, [key]: "other@key" });
		for (const request of [
			["POST", path],
			["PATCH", `${path}/${other.id}`],
		]) {
			const { status, body } = await plant.send(...request, { ...rest, [key]: " ONE@key " });
			assert.deepEqual([status, body.code, body.field], [422, "duplicate", key], path);
		}
	}
	const neighbour = await createPlant(server);
	assert.equal((await neighbour.location({ code: "one@key" })).code, "one@key");
});

test("a product's base unit and tracking are fixed by its first movement", async () => {
	const product = await plant.product();
	const path = `/products/${product.id}`;
	assert.equal(await statusOf("PATCH", path, { baseUnit: "kg" }), 200);
	await plant.stock(product, 1);
	for (const change of [{ baseUnit: "g" }, { tracking: "batch" }]) {
		assert.equal(await statusOf("PATCH", path, change), 422);
	}
});

test("the largest and smallest quantities come back as exact numbers", async () => {
	for (const qty of [1_000_000_000, 999_999_999.999, 0.001]) {
		const product = await plant.product({ baseUnit: "kg" });
		assert.equal((await plant.stock(product, qty)).qtyBase, qty);
		assert.equal((await plant.list(`/movements?productId=${product.id}`))[0].qtyBase, qty);
	}
});

test("an action's time is kept in UTC, and a later one counts as now", async () => {
	async function bookedAt(at) {
		const product = await plant.product();
		await plant.stock(product, 1, { at });
		return (await plant.list(`/movements?productId=${product.id}`))[0].at;
	}
	assert.equal(await bookedAt("2024-03-01T10:00:00+02:00"), "2024-03-01T08:00:00.000Z");
	assert.ok((await bookedAt("2999-01-01T00:00:00Z")) <= isoTime());
});

test("a malformed field is a 400 that names it", async () => {
	const product = await plant.product();
	const line = { productId: product.id, locationId: plant.shelf.id, qtyBase: 1 };
	const faults = [
		[{ qtyBase: null }, "qtyBase is required"],
		[{ qtyBase: "5" }, "qtyBase must be a number"],
		[{ qtyBase: -1 }, "qtyBase cannot be negative"],
		[{ qtyBase: 1e9 + 1 }, "qtyBase is above 1,000,000,000"],
		[{ note: "n".repeat(2001) }, "note is longer than 2000 characters"],
		[{ note: "a\0b" }, "note cannot contain a NUL character"],
		[{ at: "yesterday" }, "at must be an ISO 8601 time"],
		[{ clientOpId: undefined }, "clientOpId is required"],
		[{ clientOpId: "short" }, "clientOpId must be 8–64 letters, digits or hyphens"],
	];
	for (const [fault, message] of faults) {
		assert.deepEqual(await plant.refusal("/stock-adjustments", { ...line, ...fault }), [
			400,
			message,
		]);
	}
	assert.equal(await plant.balance(product), 0);
});

test("a request that cannot be read gets a code and a message too", async () => {
	const requests = [
		["/locations", "application/json", "{not json", 400],
		["/locations", "application/json", "null", 400],
		["/locations", "application/json", "", 400],
		["/locations", "application/xml", "<location/>", 400],
		["/production-orders/%E0%A4%A/start", "application/json", "{}", 400],
		["/no-such-route", "application/json", "{}", 404],
	];
	for (const [path, type, body, status] of requests) {
		const headers = { authorization: `Bearer ${plant.token}`, "content-type": type };
		const response = await fetch(server.directUrl + path, { method: "POST", headers, body });
		assert.equal(response.status, status, `${path} ${body}`);
		assert.deepEqual(Object.keys(await response.json()).slice(0, 2), ["code", "message"]);
	}
});
