// An order that is larger than its `batchQty` is made in full batches, and one for the rest.
// Batches count from 1.
import { LIMITS } from "../limits.js";
import { fromThousandths, toThousandths } from "../quantities.js";
import { componentRefusals } from "../refusals/components.js";
import { inEffect } from "./order.js";

export const batchCount = ({ plannedQty, batchQty }) =>
	batchQty ? Math.ceil(toThousandths(plannedQty) / toThousandths(batchQty)) : 1;

export function checkBatchCount(order) {
	if (batchCount(order) <= LIMITS.bulkRecords) return;
	throw componentRefusals.tooManyBatches(LIMITS.bulkRecords, { field: "plannedQty" });
}

/** What the first `count` batches make together. */
export const madeByBatches = ({ plannedQty, batchQty }, count) =>
	Math.min(plannedQty, fromThousandths(toThousandths(batchQty ?? plannedQty) * count));

/** The last batch that anything was used for. Null for an order without a batch size. */
export function latestBatch(order) {
	if (!order.batchQty) return null;
	const latest = inEffect(order.uses).reduce((most, { batch }) => Math.max(most, batch ?? 1), 1);
	return Math.min(latest, batchCount(order));
}
