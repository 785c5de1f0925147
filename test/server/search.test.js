// Admin's lists are searched as the device's are: whatever the case, the accents and ß.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { up as respell } from "../../server/db/migrations/0006-searchLetters.js";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";

const server = await startServer();
after(server.close);
const plant = await createPlant(server);
const skusFor = async (query) =>
	(await plant.list(`/products?q=${encodeURIComponent(query)}`)).map(({ sku }) => sku);

test("a name is found as it is spelt, and from a keyboard without its letters", async () => {
	await plant.product({ sku: "GLOVE", name: "Handschuh Größe 9, Łódź" });
	for (const query of ["grosse", "Größe", "GRÖSSE", "lodz"]) {
		assert.deepEqual(await skusFor(query), ["GLOVE"], query);
	}
});

test("so is a name that 0.1.0 stored", async () => {
	const { id } = await plant.product({ sku: "PIPE", name: "Rør, weiß" });
	await server.db
		.updateTable("products")
		.set({ search: "pipe rør, weiß" })
		.where("id", "=", id)
		.execute();
	await respell(server.db);
	for (const query of ["rør weiß", "ror weiss"]) assert.deepEqual(await skusFor(query), ["PIPE"]);
});
