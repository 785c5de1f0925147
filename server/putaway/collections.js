// The receipts that a device keeps.
import { recordCollection } from "../records/collection.js";
import { receipts } from "./receipts.js";

const current = (query) => query.where("status", "=", "pending").where("archived", "=", 0);

export const putawayCollections = {
	receipts: recordCollection(receipts, { role: "handler", inUse: [current], hasLongRows: true }),
};
