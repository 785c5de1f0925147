// Changes to records, while colleagues and open work depend on them.
import { expect, test } from "../../drivers/fixtures.js";
import { receiptOf } from "../../support/warehouse.js";

test("the second editor of a recipe is told, and both edits are saved", async ({
	worker,
	plant,
}) => {
	const flour = await plant.product({ name: "Flour", baseUnit: "kg" });
	const salt = await plant.product({ name: "Salt", baseUnit: "g" });
	const components = [{ productId: flour.id, qtyBase: 5 }];
	const bread = await plant.product({ sku: "BREAD", recipe: { perQty: 1, components } });
	await worker.signIn(plant);
	await worker.tapEach("Admin", "Products");
	await worker.scan("PR:BREAD");
	await worker.fill("Quantity (kg)", "6");
	await worker.fill("Name", "Rye bread");

	const path = `/products/${bread.id}`;
	const theirs = [...components, { productId: salt.id, qtyBase: 20 }];
	await plant.patch(path, { name: "Loaf", recipe: { perQty: 1, components: theirs } });
	await worker.tap("Save");
	await worker.seesError("Someone else has changed BREAD");
	await worker.sees(/it has yours: Name \(they have Loaf\)$/);
	await worker.seesField("Quantity (kg)", "6");
	await worker.seesField("Quantity (g)", "20");
	expect((await plant.get(path)).name).toBe("Loaf");

	await worker.tap("Save");
	await worker.sees("Saved BREAD");
	expect(await plant.get(path)).toMatchObject({
		name: "Rye bread",
		recipe: { components: [{ qtyBase: 6 }, { qtyBase: 20 }] },
	});
});

test("a location in use is not archived, and an archived one says so to a scan", async ({
	worker,
	plant,
}) => {
	const receipt = await receiptOf(plant, [[await plant.product(), 1]]);
	await worker.signIn(plant);
	await worker.tapEach("Admin", "Locations");
	await worker.scan("LC:A-01");
	await worker.tap("Archive");
	await worker.sees("Archive A-01?");
	await worker.tap("Archive");
	await worker.seesError(`A-01 cannot be archived while it is in use: receipt ${receipt.number}`);

	await plant.patch(receipt.path, { archived: true });
	await worker.tap("Archive");
	await worker.sees("Archived A-01");
	await worker.scan("LC:A-01");
	await worker.seesError("A-01 is archived");
});
