// What an action can ask the server to load, and what its decision can change.
import { containerTables } from "../containers/facts.js";
import { countLoaders, countTables } from "../counts/facts.js";
import { pickOrders } from "../picking/pickOrders.js";
import { productionLoaders, productionTables } from "../production/facts.js";
import { receipts } from "../putaway/receipts.js";
import { saveProgress } from "../records/documents.js";
import { answerOf, loaderOf } from "../records/facts.js";
import { locations } from "../records/locations.js";
import { products } from "../records/products.js";
import { scales } from "../records/scales.js";
import { findByKeys } from "../records/store.js";
import { stockLoaders } from "../stock/facts.js";

/**
 * Each is `load(write, keys, loaded)`, and gives the company's rows by table. A key is an id by default.
 * `loaded` is a promise of the facts, with the rows of the loaders that were named before this one.
 */
export const LOADERS = {
	products: loaderOf(products),
	locations: loaderOf(locations),
	pickOrders: loaderOf(pickOrders),
	receipts: loaderOf(receipts),
	scalesByCode: async (scope, codes) => ({
		scales: [...(await findByKeys(scope, scales, codes)).values()],
	}),
	...stockLoaders,
	...productionLoaders,
	...countLoaders,
};

const documentTable = (kind) => ({
	async save(write, pairs) {
		for (const [, document] of pairs) await saveProgress(write, kind, document);
	},
	...answerOf(kind),
});

/**
 * `save(write, pairs)` takes `[before, after]` rows, and may give them as saved. `answer`, `keep` and
 * `reread` are those of a write route whose action answers with such a row.
 */
export const TABLES = {
	pickOrders: documentTable(pickOrders),
	receipts: documentTable(receipts),
	...containerTables,
	...productionTables,
	...countTables,
};
