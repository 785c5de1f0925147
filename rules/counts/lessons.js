// What counters find out and the catalogue does not know yet: what a piece weighs, what a vessel
// weighs, and whose a barcode is. Later counts use such a lesson, and a supervisor can accept it.
import { draftOf } from "../facts/view.js";
import { readGs1 } from "../gs1.js";
import { barcodeKey } from "../gtin.js";
import { resolveScan } from "../resolveScan.js";
import { holderKey } from "../stock/lines.js";
import { sameText } from "../text.js";
import { unitWeightOf } from "./sample.js";

export const sampleId = (productId) => `weight;${productId}`;

/** Loose goods lie in a vessel that has no record, so its tare belongs to them at that location. */
export const tareId = (place) =>
	`tare;${holderKey(place)}${place.containerId ? "" : `;${place.productId}`}`;

export const barcodeId = (barcode) => `barcode;${barcodeKey(barcode)}`;

/** The part of a scan that names the product. */
export const barcodeIn = (text) => readGs1(text)[0]?.gtin ?? text;

/** The lesson as rows to save: none, if it arrives after a newer one. */
export function learnt(facts, countId, lesson, { userId, at }) {
	const isOutdated = facts.countLessons.get(lesson.id)?.at > at;
	return isOutdated ? [] : [{ ...lesson, countId, userId, at }];
}

/** A lesson gives way to a figure that a supervisor has put into the record since. */
const holdsFor = (lesson, recordKg, ownKg) => recordKg === lesson.recordKg || recordKg === ownKg;

/** The last sample of a product, as `{qty, weightKg, scaleId, at}`, or null. */
export function sampleOf(view, product) {
	const sample = view.countLessons.get(sampleId(product.id));
	return sample && holdsFor(sample, product.unitWeightKg, unitWeightOf(sample)) ? sample : null;
}

export const recordTareOf = (view, { containerId }) =>
	view.containers.get(containerId)?.tareKg ?? null;

/** The tare with which a place was last weighed, as `{tareKg, at}`, or null. */
export function tareOf(view, place) {
	const tare = view.countLessons.get(tareId(place));
	return tare && holdsFor(tare, recordTareOf(view, place), tare.tareKg) ? tare : null;
}

function withBarcode({ units, barcodes }, { barcode, unitCode }) {
	const unit = units.find(({ code }) => sameText(code, unitCode));
	return unit
		? { units: units.map((other) => (other === unit ? { ...unit, barcode } : other)) }
		: { barcodes: [...barcodes, barcode] };
}

/** What a scan means by a barcode that a counter has tied to a product. */
export function taughtMatch(view, text) {
	const lesson = view.countLessons.get(barcodeId(barcodeIn(text)));
	const product = view.products.get(lesson?.productId);
	if (!product) return null;
	const draft = draftOf(view);
	draft.put("products", { ...product, ...withBarcode(product, lesson) });
	const [match] = resolveScan(draft, text);
	return match && { ...match, product };
}

/** The edit that accepts a lesson, as `{table, record, fields}`, or null if none is left to make. */
export function editFor(view, lesson) {
	const product = view.products.get(lesson.productId);
	if (lesson.kind === "tare") {
		const record = view.containers.get(lesson.containerId);
		const isNews = record && tareOf(view, lesson) && lesson.tareKg !== (record.tareKg ?? 0);
		return isNews ? { table: "containers", record, fields: { tareKg: lesson.tareKg } } : null;
	}
	const edit = (fields) => ({ table: "products", record: product, fields });
	if (lesson.kind === "barcode") {
		const isKnown = view.products.by("barcode", barcodeKey(lesson.barcode)).length > 0;
		return isKnown ? null : edit(withBarcode(product, lesson));
	}
	const unitWeightKg = unitWeightOf(lesson);
	return sampleOf(view, product) && unitWeightKg !== product.unitWeightKg
		? edit({ unitWeightKg })
		: null;
}
