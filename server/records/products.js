// Products, with their units, barcodes and recipe.
import { productIdsIn } from "../../rules/production/recipe.js";
import { barcodesOf } from "../../rules/barcodes.js";
import { barcodeKey } from "../../rules/gtin.js";
import { generalRefusals } from "../../rules/refusals/general.js";
import { fold } from "../../rules/text.js";
import { sameUnit } from "../../rules/units/table.js";
import { barcodeClashes, dropBarcodes, indexBarcodes } from "./barcodes.js";
import { requireInUse } from "./store.js";

export function checkListedOnce(values, describe) {
	const seen = new Set();
	for (const value of values) {
		if (seen.has(fold(value))) throw generalRefusals.listedTwice(describe(value));
		seen.add(fold(value));
	}
}

/** The products that a recipe's or an order's lines name, by id. Those in `kept` may stay archived. */
export const checkComponents = (write, components, kept) =>
	requireInUse(write, products, productIdsIn(components), productIdsIn(kept));

/** A loop through other recipes is real work, such as regrind or repacking, and stays allowed. */
export function checkNotOwnComponent(product, components, field) {
	if (!productIdsIn(components).includes(product.id)) return;
	throw generalRefusals.ownComponent(product.sku, { field });
}

const changesUnit = (product, before) => !sameUnit(product.baseUnit, before.baseUnit);

async function checkByProducts(write, product, before) {
	const lines = product.recipe.byProducts ?? [];
	const found = await checkComponents(write, lines, before?.recipe?.byProducts ?? []);
	const ids = [product.id, ...productIdsIn(lines)];
	checkListedOnce(ids, (id) => found.get(id).sku);
}

async function checkRecipe(write, product, before) {
	const { sku, recipe } = product;
	await checkComponents(write, recipe.components, before?.recipe?.components);
	await checkByProducts(write, product, before);
	if (recipe !== before?.recipe) checkNotOwnComponent(product, recipe.components, "recipe");
	else if (changesUnit(product, before)) {
		// The quantity that the recipe makes is in the old unit.
		throw generalRefusals.fixedByUse(
			{ name: sku, uses: ["its own recipe"] },
			{ field: "baseUnit" },
		);
	}
}

export const products = {
	table: "products",
	noun: "product",
	keyField: "sku",
	searchText: (product) => [product.sku, product.name, ...barcodesOf(product)].join(" "),
	fixedFieldChanged(product, before) {
		if (changesUnit(product, before)) return "baseUnit";
		return product.tracking === before.tracking ? null : "tracking";
	},
	fromRow: (row) => ({
		sku: row.sku,
		name: row.name,
		baseUnit: row.baseUnit,
		tracking: row.tracking,
		units: JSON.parse(row.units),
		barcodes: JSON.parse(row.barcodes),
		unitWeightKg: row.unitWeightKg,
		divisible: row.divisible === 1,
		shelfLifeDays: row.shelfLifeDays,
		expiryFromComponents: row.expiryFromComponents === 1,
		recipe: JSON.parse(row.recipe),
	}),
	async toRow(write, product, before) {
		const { sku, name, baseUnit, tracking = "none", barcodes = [], recipe = null } = product;
		// The base unit needs no entry of its own, but one with factor 1 does no harm.
		const units = (product.units ?? [])
			.filter(({ code, factor }) => fold(code) !== fold(baseUnit) || factor !== 1)
			.map(({ barcode, ...unit }) => (barcode ? { ...unit, barcode } : unit));
		checkListedOnce(barcodesOf({ units }).map(barcodeKey), () => "A unit's barcode");
		checkListedOnce([baseUnit, ...units.map(({ code }) => code)], (code) => `Unit ${code}`);
		if (recipe) await checkRecipe(write, product, before);
		return {
			sku,
			name,
			baseUnit,
			tracking,
			units: JSON.stringify(units),
			barcodes: JSON.stringify(barcodes),
			unitWeightKg: product.unitWeightKg ?? null,
			divisible: product.divisible ? 1 : 0,
			shelfLifeDays: product.shelfLifeDays ?? null,
			expiryFromComponents: product.expiryFromComponents ? 1 : 0,
			recipe: recipe && JSON.stringify(recipe),
		};
	},
	async afterSave(write, product, before) {
		const [clash] = await barcodeClashes(write, [product]);
		if (clash) throw clash.refusal;
		if (before) await dropBarcodes(write, [product]);
		await indexBarcodes(write, [product]);
	},
};
