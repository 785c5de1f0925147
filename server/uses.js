// Everything that depends on a record, from every feature. records/uses.js says what a use is.
import { countUses } from "./counts/uses.js";
import { pickOrderUses } from "./picking/uses.js";
import { orderUses } from "./production/uses.js";
import { receiptUses } from "./putaway/uses.js";
import { catalogueUses } from "./records/catalogueUses.js";
import { refusedUses } from "./refused/uses.js";
import { stockUses } from "./stock/uses.js";

export const USES = [
	stockUses,
	catalogueUses,
	orderUses,
	pickOrderUses,
	receiptUses,
	countUses,
	refusedUses,
].flat();
