// The picking orders that a device keeps. It plans their routes itself, from its own stock.
import { recordCollection } from "../records/collection.js";
import { pickOrders } from "./pickOrders.js";

const current = (query) =>
	query.where("status", "in", ["open", "in_progress"]).where("archived", "=", 0);

export const pickingCollections = {
	pickOrders: recordCollection(pickOrders, { role: "picker", inUse: [current], hasLongRows: true }),
};
