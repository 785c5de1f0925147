// A record as the cells of a file, for an export and for the preview of an import.
import { products } from "../records/products.js";
import { findRecords } from "../records/store.js";

/** Gives a function from one of `items` to the codes in its `named` columns. */
async function loadNames(scope, named, items) {
	const namers = [];
	for (const [column, [field, kind]] of Object.entries(named)) {
		const ids = new Set(items.flatMap((item) => item[field] ?? []));
		const found = await findRecords(scope, kind, ids);
		namers.push((item) => [column, found.get(item[field])?.[kind.keyField]]);
	}
	return (item) => Object.fromEntries(namers.map((nameOf) => nameOf(item)));
}

/** Gives a function from one of `records` to its rows: one, or one for each of its lines. */
export async function loadRows(scope, layout, records) {
	const { named = {}, toValues = (record) => record, linesOf } = layout;
	if (!linesOf) {
		const namesOf = await loadNames(scope, named, records);
		return (record) => [{ ...toValues(record), ...namesOf(record) }];
	}
	const lines = records.flatMap(linesOf);
	const namesOf = await loadNames(scope, named, lines);
	const found = await findRecords(scope, products, new Set(lines.map((line) => line.productId)));
	return (record) =>
		linesOf(record).map((line) => ({
			...line,
			...toValues(record),
			...namesOf(line),
			qty: line.qtyBase,
			unit: found.get(line.productId).baseUnit,
		}));
}
