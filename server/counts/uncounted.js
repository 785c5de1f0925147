// The stock that a count covers and nobody has counted.
import { blankLine } from "../../rules/counts/tally.js";
import { ascending } from "../../rules/text.js";
import { selectIn } from "../db/batches.js";
import { toLine } from "../stock/lines.js";

/** The stock rows that a count covers and whose keys are not among the `counted`. */
async function uncountedStock({ db }, { locationIds, productIds }, counted) {
	const all = db
		.selectFrom("stockLines")
		.leftJoin("containers", "containers.id", "stockLines.containerId")
		.where("qty", ">", 0);
	const ofProducts = productIds.length > 0 ? all.where("productId", "in", productIds) : all;
	const keys = ofProducts.select("stockLines.key");
	const found =
		locationIds.length === 0
			? await keys.execute()
			: [
					...(await selectIn(keys, "stockLines.locationId", locationIds)),
					...(await selectIn(keys, "containers.locationId", locationIds)),
				];
	const whole = all
		.innerJoin("products", "products.id", "stockLines.productId")
		.selectAll("stockLines")
		.select(["baseUnit", "containers.locationId as containerLocationId"]);
	const uncounted = found.map(({ key }) => key).filter((key) => !counted.has(key));
	return selectIn(whole, "stockLines.key", uncounted);
}

/** The judged lines, with a blank one for all other stock that the count covers. */
export async function withUncounted(scope, count, judged) {
	const rows = await uncountedStock(scope, count, new Set(judged.map(({ id }) => id)));
	const blanks = rows.map((row) =>
		blankLine(count, row, toLine(row), row.locationId ?? row.containerLocationId),
	);
	return [...judged, ...blanks.filter(({ locationId }) => locationId)].sort(
		(a, b) => ascending(a.locationId, b.locationId) || ascending(a.id, b.id),
	);
}
