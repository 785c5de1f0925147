// Any scan on the hub.
import { pickOrderOf } from "../../support/warehouse.js";
import { expect, test } from "../../drivers/fixtures.js";
import { layoutTest } from "../../layout/layoutTest.js";
import { flourIn } from "./steps.js";

async function heldFlour(plant) {
	const bin = await plant.container({ code: "BIN-1" });
	const flour = await flourIn(plant, { L1: [10, 5], L2: [20, 50] });
	await plant.stock(flour, 4, { lot: "L1", containerId: bin.id });
	await plant.post("/lot-holds", { productId: flour.id, lot: "L1", reason: "Metal found" });
	return { flour, bin };
}

test("offline, each scan says what it is and where its stock lies", async ({ worker, plant }) => {
	const { flour, bin } = await heldFlour(plant);
	const order = await pickOrderOf(plant, [[flour, 1]]);
	await worker.signIn(await plant.member("picker"));
	await worker.scan("FLOUR");
	await worker.sees("Product FLOUR · 34 kg in stock");
	await worker.goOffline();
	for (const [code, ...texts] of [
		["PR:FLOUR;L:l1", "Product FLOUR · 14 kg in stock", "On hold: Metal found", "BIN-1 at A-01"],
		["A-01", "Location · A", "20 kg"],
		[`CT:${bin.id}`, "Container · A-01", "4 kg"],
		["WC:WC-A", "Work center WC-A"],
		["SC:S1;W:1500;U:g", "1.5 kg", "Reading of scale S1"],
		[`US:${plant.serverName};E:${plant.email}`, "Badge"],
	]) {
		await worker.scan(code);
		for (const text of texts) await worker.sees(text);
	}
	await worker.scan("PR:FLOUR;L:L1");
	await worker.sees("On hold: Metal found");
	await worker.seesNoControl(/^Pick for/);
	await worker.scan("FLOUR");
	await worker.seesControl(`Pick for ${order.number}`);
	await worker.seesNoControl("Move from A-01");
	await worker.tap(`Pick for ${order.number}`);
	await worker.sees("Scan location A-01");
});

test("a handler goes from a location's label to moving its stock", async ({ worker, plant }) => {
	await heldFlour(plant);
	const far = await plant.location({ code: "B-01" });
	await worker.signIn(await plant.member("handler"));
	await worker.scan("A-01");
	await worker.tap("Move from A-01");
	await worker.scanEach("PR:FLOUR;L:L1", "B-01");
	await expect
		.poll(() => plant.list(`/stock-lines?locationId=${far.id}`))
		.toMatchObject([{ lot: "L1", qtyBase: 10, hold: { reason: "Metal found" } }]);
});

test("a counter goes from a location's label to counting it, in one count", async ({
	worker,
	plant,
}) => {
	await worker.signIn(await plant.member("counter"));
	await worker.scan("A-01");
	await worker.tap("Count now");
	await worker.sees("Nothing expected here");
	await worker.tap("Back");
	await worker.scan("A-01");
	await worker.seesControl(/^Count for A-01-/);
	await worker.seesNoControl("Count now");
});

layoutTest("a scan on the hub", async ({ worker, plant, fits }) => {
	await heldFlour(plant);
	await worker.signIn(plant);
	await worker.scan("PR:FLOUR;L:L1");
	await fits("Close");
});
