// The layouts of files with a row for each line of a record: recipes, receipts and pick orders.
//
// As in layouts.js, but `named` is about a line. `shared` are the columns that hold for the whole
// record. `linesOf(record)` gives its lines, `toLine(given, product, before)` judges one, and
// `toFields(values, lines, before)` puts them into the record.
import Big from "big.js";
import { checkAboveZero, checkLargest, toBaseQty } from "../../rules/quantities.js";
import { plannedLine } from "../../rules/putaway/receipt.js";
import { fileRefusals } from "../../rules/refusals/files.js";
import { positive } from "../../rules/schemas/fields.js";
import { sameText } from "../../rules/text.js";
import { groupBy } from "../db/batches.js";
import { pickOrders } from "../picking/pickOrders.js";
import { receipts } from "../putaway/receipts.js";
import { locations } from "../records/locations.js";
import { checkNotOwnComponent, products } from "../records/products.js";

/** What a file leaves blank stays with the line of the same product, and of the same stage if given. */
function withEarlierSettings(lines, earlier = []) {
	const byProduct = groupBy(earlier, ({ productId }) => productId);
	return lines.map((line) => {
		const unclaimed = byProduct.get(line.productId) ?? [];
		const ofStage = unclaimed.findIndex(({ stage }) => sameText(stage, line.stage));
		const [old] = unclaimed.splice(Math.max(0, ofStage), 1);
		return { ...old, ...line };
	});
}

/** A file has no cells for by-products, so they keep their share of what the recipe makes. */
const byProductsPer = (perQty, recipe) =>
	recipe.byProducts.map((line) => {
		const qtyBase = new Big(line.qtyBase).times(perQty).div(recipe.perQty).prec(12).toNumber();
		return { ...line, qtyBase: checkLargest(qtyBase) };
	});

export const recipeLayout = {
	kind: products,
	needsRecord: true,
	shared: ["perQty", "batchQty"],
	named: { component: ["productId", products] },
	toValues: ({ sku, recipe }) => ({ sku, perQty: recipe?.perQty, batchQty: recipe?.batchQty }),
	linesOf: ({ recipe }) => recipe?.components ?? [],
	toLine(line, _product, before) {
		checkNotOwnComponent(before, [line]);
		const { error } = positive.safeParse(line.qtyBase);
		if (error) throw fileRefusals.cellInvalid({ name: "qty", cause: error.issues[0].message });
		return line;
	},
	toFields({ perQty, batchQty }, lines, { recipe }) {
		if (!perQty) {
			throw fileRefusals.cellInvalid({ name: "perQty", cause: "is required" }, { field: "perQty" });
		}
		const components = withEarlierSettings(lines, recipe?.components);
		const isRescaled = recipe?.byProducts && recipe.perQty !== perQty;
		const scaled = isRescaled && { byProducts: byProductsPer(perQty, recipe) };
		return { recipe: { ...recipe, perQty, ...(batchQty && { batchQty }), components, ...scaled } };
	},
};

const documentLayout = (layout) => ({
	shared: ["partner"],
	toValues: ({ number, partner }) => ({ number, partner }),
	linesOf: ({ lines }) => lines,
	toFields: (values, lines) => ({ ...values, lines }),
	...layout,
});

export const receiptLayout = documentLayout({
	kind: receipts,
	named: { sku: ["productId", products], location: ["targetLocationId", locations] },
	toLine(given, product) {
		const { id, ...line } = plannedLine(given, product);
		return line;
	},
});

export const pickOrderLayout = documentLayout({
	kind: pickOrders,
	named: { sku: ["productId", products], location: ["locationId", locations] },
	toLine: ({ qtyBase, ...line }, product) => ({
		locationId: null,
		...line,
		qtyBase: checkAboveZero(toBaseQty(product, qtyBase)),
	}),
});
