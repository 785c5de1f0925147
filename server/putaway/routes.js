// Receipts as records.
import { receiptSchema } from "../../rules/schemas/warehouse.js";
import { statusFilter } from "../records/documents.js";
import { recordRoutes } from "../records/recordRoutes.js";
import { receipts } from "./receipts.js";

export function putawayRoutes(app) {
	recordRoutes(app, receipts, {
		path: "/receipts",
		schema: receiptSchema,
		readRole: "handler",
		...statusFilter(["pending", "stored"], "stored"),
	});
}
