// The routes of the records that everything else refers to.
import {
	locationSchema,
	membershipSchema,
	productSchema,
	scaleSchema,
	workCenterSchema,
} from "../../rules/schemas/records.js";
import { hashPassword } from "../auth/passwords.js";
import { locations } from "./locations.js";
import { memberships } from "./memberships.js";
import { products } from "./products.js";
import { recordRoutes } from "./recordRoutes.js";
import { scales } from "./scales.js";
import { workCenters } from "./workCenters.js";

export function catalogueRoutes(app) {
	recordRoutes(app, workCenters, { path: "/work-centers", schema: workCenterSchema });
	recordRoutes(app, locations, { path: "/locations", schema: locationSchema });
	recordRoutes(app, products, { path: "/products", schema: productSchema });
	recordRoutes(app, scales, { path: "/scales", schema: scaleSchema });
	recordRoutes(app, memberships, {
		path: "/memberships",
		schema: membershipSchema,
		readRole: "supervisor",
		prepare: async ({ body }) =>
			body.password && { passwordHash: await hashPassword(body.password) },
	});
}
