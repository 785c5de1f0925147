// Finds the records that a scan can mean, among those that a device holds.
import { packOf } from "./barcodes.js";
import { parseCode } from "./codes.js";
import { linesAt, linesAtLocation } from "./facts/stock.js";
import { readGs1 } from "./gs1.js";
import { outcomeOf } from "./refusal.js";
import { matchingLines } from "./stock/lines.js";
import { barcodeKey, otherUpcForm } from "./gtin.js";
import { fold, sameText } from "./text.js";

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

const STOCK_OF = {
	product: (view, id) => view.stockLines.by("product", id),
	location: linesAtLocation,
	container: (view, containerId) => linesAt(view, { containerId }),
};

/** An archived record still answers a scan while it has stock, so that it can be emptied. */
function isReachable(view, match) {
	const record = match[match.kind];
	return !record?.archived || STOCK_OF[match.kind]?.(view, record.id).length > 0;
}

const recordsByCode = (view, kind, code) => view[RECORD_KINDS[kind].table].by("code", fold(code));

function productsByBarcode(view, text) {
	const withBarcode = (barcode) => view.products.by("barcode", barcodeKey(barcode));
	const products = withBarcode(text);
	const otherForm = products.every(({ archived }) => archived) && otherUpcForm(text);
	return otherForm ? [...products, ...withBarcode(otherForm)] : products;
}

/** A supplier's label may carry a lot or a serial by which this product is not tracked. */
const asTracked = ({ tracking }, { gtin, sscc, lot, serial, ...facts }) => ({
	...facts,
	...(tracking === "batch" && { lot }),
	...(tracking === "serial" && { serial }),
});

const agreedFacts = ([first, ...others]) =>
	Object.fromEntries(
		Object.entries(first).filter(([name, value]) => others.every((other) => other[name] === value)),
	);

/** Of several readings, one with a known lot or serial wins. Otherwise the label is `unclear`. */
function labelledProducts(view, labels, text) {
	const [product] = labels[0]?.gtin ? productsByBarcode(view, labels[0].gtin) : [];
	if (!product) return [];
	const stock = view.stockLines.by("product", product.id);
	const readings = labels.map((label) => asTracked(product, label));
	const known = readings.filter(
		({ lot, serial }) =>
			(lot || serial) && matchingLines(stock, { productId: product.id, lot, serial }).length > 0,
	);
	const fitting = known.length > 0 ? known : readings;
	const names = new Set(fitting.map(({ lot, serial }) => fold(lot ?? serial)));
	if (names.size > 1) return [{ kind: "product", product, unclear: true }];
	const agreed = agreedFacts(fitting);
	const facts = { ...agreed, ...packOf(product, labels[0].gtin, agreed.count) };
	return [{ kind: "product", product, ...facts, ...(facts.weightKg && { scaleCode: text }) }];
}

const palletCodes = ([label]) => (label?.sscc ? [label.sscc, `00${label.sscc}`] : []);

/** The ids and codes, folded, of which a container that a scan means has one. */
export function containerNamesIn(text) {
	const { kind, value } = outcomeOf(() => parseCode(text)).value ?? {};
	if (kind === "container") return [fold(value)];
	if (kind !== "bare") return [];
	return [fold(value), ...palletCodes(outcomeOf(() => readGs1(value)).value ?? [])];
}

/** A pallet's label names the pallet by its SSCC, and often its contents too. */
function gs1Matches(view, text) {
	const labels = readGs1(text);
	const containers = palletCodes(labels)
		.flatMap((code) => recordsByCode(view, "container", code))
		.map((container) => ({ kind: "container", container }));
	return [...containers, ...labelledProducts(view, labels, text)];
}

/** A serial is known from its receipt on, and for a while after it was picked. */
function serialMatches(view, text) {
	const among = (table) => table.by("serial", fold(text));
	const picksOf = ({ productId, picks }) => picks.map(({ serial }) => ({ productId, serial }));
	const known = [
		...among(view.stockLines),
		...among(view.receipts).flatMap(({ lines }) => lines),
		...among(view.pickOrders).flatMap(({ lines }) => lines.flatMap(picksOf)),
	].filter(({ serial }) => serial && sameText(serial, text));
	const serials = new Map(known.map(({ productId, serial }) => [productId, serial]));
	return [...serials].map(([id, serial]) => ({
		kind: "product",
		product: view.products.get(id),
		serial,
	}));
}

function bareMatches(view, text) {
	const byCode = Object.keys(RECORD_KINDS).flatMap((kind) =>
		recordsByCode(view, kind, text).map((record) => ({ kind, [kind]: record })),
	);
	const byBarcode = productsByBarcode(view, text).map((product) => ({
		kind: "product",
		product,
		...packOf(product, text),
	}));
	const matches = [...byCode, ...byBarcode, ...serialMatches(view, text)];
	return matches.length > 0 ? matches : gs1Matches(view, text);
}

function allMatches(view, text) {
	const { kind, value, ...extras } = parseCode(text);
	if (kind === "scale") return [{ kind, ...extras }];
	if (kind === "badge") return [{ kind, serverName: fold(value), ...extras }];
	if (kind === "bare") return bareMatches(view, value);

	const { table, byId } = RECORD_KINDS[kind];
	const record = (byId && view[table].get(fold(value))) || recordsByCode(view, kind, value)[0];
	if (record) return [{ kind, [kind]: record, ...extras }];
	return kind === "order" ? [{ kind, order: null }] : [];
}

/**
 * Every meaning of a scan, as `{kind, [kind]: record, lot?, serial?}`, a scale reading or a badge.
 * A GS1 label may add `expiry`, `count`, and a net `weightKg` with its text as `scaleCode`.
 * A unit's barcode adds that `unit`, the number of `packs`, and their `count` in base units.
 * A `KB:` code of an order that the device does not hold gives `{kind: "order", order: null}`.
 */
export const resolveScan = (view, text) =>
	allMatches(view, text).filter((match) => isReachable(view, match));

/** The archived record that a scan names, if any. */
export const archivedRecordOf = (view, text) =>
	allMatches(view, text)
		.map((match) => match[match.kind])
		.find((record) => record?.archived);

/** Whether a match is more than text that happens to begin like a badge or a Kanban card. */
export const isCertain = ({ kind, email, order }) =>
	kind === "badge" ? Boolean(email) : order !== null;
