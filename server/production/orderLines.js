// Which lines an order gets when it is released or edited, and the size of its batches.
import { checkBatchCount } from "../../rules/production/batches.js";
import { listedLines, recipeLines, scaledLines } from "../../rules/production/recipe.js";
import { roundQty } from "../../rules/quantities.js";
import { checkComponents, checkNotOwnComponent } from "../records/products.js";

/** A recipe counts as it is at release. After that, a new plan scales the order's own lines. */
function sourceOf(order, before, product) {
	const { plannedQty, components } = order;
	const isNew = !before || order.productId !== before.productId;
	const isGiven = !before || components !== before.components;
	if (isGiven && components) {
		return {
			lines: components,
			make: (of) => listedLines(components, before?.components ?? [], of),
		};
	}
	if (isNew || isGiven) {
		const lines = product.recipe?.components ?? [];
		return { lines, make: (of) => recipeLines(product, plannedQty, of), isFromRecipe: true };
	}
	const isSamePlan = plannedQty === before.plannedQty;
	const make = (of) =>
		isSamePlan ? components : scaledLines(components, before.plannedQty, plannedQty, of);
	return { lines: components, make };
}

/** Gives the order's `components` and `batchQty`. */
export async function linesOfPlan(write, product, order, before) {
	const { lines, make, isFromRecipe } = sourceOf(order, before, product);
	if (lines !== before?.components) checkNotOwnComponent(product, lines, "components");
	const found = await checkComponents(write, lines, before?.components);
	const keepsBatches = before?.productId === product.id && !isFromRecipe;
	const size = keepsBatches ? before.batchQty : product.recipe?.batchQty;
	const batchQty = size ? roundQty(size) : null;
	checkBatchCount({ plannedQty: order.plannedQty, batchQty });
	return { components: make((id) => found.get(id)), batchQty };
}
