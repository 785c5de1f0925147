// The records that recipes and work centers depend on. uses.js says what a use is.
import { productIdsIn } from "../../rules/production/recipe.js";
import { locations } from "./locations.js";
import { products } from "./products.js";
import { usesBy } from "./uses.js";
import { locationIdsOf, workCenters } from "./workCenters.js";

export const catalogueUses = [
	usesBy(products, {
		only: (query) => query.where("recipe", "is not", null),
		by: ({ sku }) => `the recipe of ${sku}`,
		names: [
			[products, ({ recipe }) => productIdsIn(recipe?.components)],
			[products, ({ recipe }) => productIdsIn(recipe?.byProducts ?? [])],
		],
	}),
	usesBy(workCenters, {
		names: [[locations, locationIdsOf]],
	}),
];
