// Finds the records that a scan can mean, among those that a device holds.
import { parseCode } from "./codes.js";
import { barcodeKey } from "./gtin.js";
import { fold } from "./text.js";

/** `byId` kinds carry the record's id after their prefix; the others carry its code. */
const RECORD_KINDS = {
	order: { table: "orders", byId: true, noun: "a production order" },
	container: { table: "containers", byId: true, noun: "a container" },
	location: { table: "locations", noun: "a location" },
	product: { table: "products", noun: "a product" },
	workCenter: { table: "workCenters", noun: "a work center" },
	count: { table: "counts", byId: true, noun: "a count" },
	pickOrder: { table: "pickOrders", byId: true, noun: "a picking order" },
	receipt: { table: "receipts", byId: true, noun: "a receipt" },
};
const OTHER_NOUNS = { scale: "a scale reading", badge: "a badge" };

export const nounOfKind = (kind) => RECORD_KINDS[kind]?.noun ?? OTHER_NOUNS[kind];

const inUse = (record) => record && !record.archived;

function recordsByCode(view, kind, code) {
	return view[RECORD_KINDS[kind].table].by("code", fold(code)).filter(inUse);
}

function bareMatches(view, text) {
	const byCode = Object.keys(RECORD_KINDS).flatMap((kind) =>
		recordsByCode(view, kind, text).map((record) => ({ kind, [kind]: record })),
	);
	const byBarcode = view.products.by("barcode", barcodeKey(text)).filter(inUse);
	return [...byCode, ...byBarcode.map((product) => ({ kind: "product", product }))];
}

/**
 * Every meaning of a scan, as `{kind, [kind]: record, lot?, serial?}`, a scale reading or a badge.
 * A `KB:` code of an order that the device does not hold gives `{kind: "order", order: null}`.
 */
export function resolveScan(view, text) {
	const { kind, value, ...extras } = parseCode(text);
	if (kind === "scale") return [{ kind, ...extras }];
	if (kind === "badge") return [{ kind, serverName: fold(value), ...extras }];
	if (kind === "bare") return bareMatches(view, value);

	const { table, byId } = RECORD_KINDS[kind];
	const record = (byId && view[table].get(fold(value))) || recordsByCode(view, kind, value)[0];
	if (inUse(record)) return [{ kind, [kind]: record, ...extras }];
	return kind === "order" ? [{ kind, order: null }] : [];
}
