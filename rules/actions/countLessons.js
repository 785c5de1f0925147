// What a counter teaches the catalogue. It changes no stock, so a posted count still takes it.
import { barcodeId, learnt, sampleId } from "../counts/lessons.js";
import { need } from "../facts/view.js";
import { findUnit, toBaseQty } from "../quantities.js";
import { countRefusals } from "../refusals/counts.js";
import * as field from "../schemas/fields.js";
import { weighingOf } from "../weights.js";
import { amountText } from "../wording.js";
import { defineAction } from "./define.js";
import { productIn } from "./words.js";

/** `idOf(body)` names the lesson, and `lessonOf(facts, body)` gives its fields. */
const lessonAction = ({ route, idOf, lessonOf, ...definition }) =>
	defineAction({
		...definition,
		path: `/counts/:id/${route}`,
		role: "counter",
		document: "counts",
		answersWith: "countLessons",
		changesBooks: false,
		needs: ({ params, body }) => ({
			counts: [params.id],
			products: [body.productId],
			countLessons: [idOf(body)],
		}),
		decide(facts, { params, body }, actor) {
			const count = need(facts.counts, params.id, "Count");
			const lesson = { id: idOf(body), ...lessonOf(facts, body) };
			return { records: { countLessons: learnt(facts, count.id, lesson, actor) } };
		},
	});

export const weighSample = lessonAction({
	kind: "countSample",
	route: "samples",
	summary: "Tell what one piece weighs, by a sample",
	body: { productId: field.id, qty: field.positive, ...field.weight },
	idOf: ({ productId }) => sampleId(productId),
	describe(facts, { body }) {
		const product = productIn(facts, body);
		return `Weigh a sample of ${amountText(product, body.qty)} ${product.name}`;
	},
	lessonOf(facts, body) {
		const product = productIn(facts, body);
		const { weightKg, scaleId } = weighingOf(body) ?? {};
		const qty = toBaseQty(product, body.qty);
		if (!weightKg || !qty) throw countRefusals.sampleEmpty();
		const recordKg = product.unitWeightKg;
		return { kind: "weight", productId: product.id, qty, weightKg, scaleId, recordKg };
	},
});

export const tieBarcode = lessonAction({
	kind: "countBarcode",
	route: "barcodes",
	summary: "Tie an unknown barcode to a product or one of its units, for counting",
	body: { productId: field.id, barcode: field.label, unitCode: field.name.nullish() },
	idOf: ({ barcode }) => barcodeId(barcode),
	describe: (facts, { body }) => `Tie ${body.barcode} to ${productIn(facts, body).name}`,
	lessonOf(facts, { barcode, unitCode, ...body }) {
		const product = productIn(facts, body);
		const { code } = findUnit(product, unitCode);
		return { kind: "barcode", productId: product.id, barcode, unitCode: code };
	},
});

export const dropLesson = lessonAction({
	kind: "countForget",
	route: "forget",
	summary: "Forget a sample, a tare or a barcode. `lesson` is its id in the working set",
	body: { lesson: field.note.min(1, "is required") },
	idOf: ({ lesson }) => lesson,
	describe: () => "Forget a sample, a tare or a barcode",
	lessonOf(facts, { lesson }) {
		if (!facts.countLessons.get(lesson)) throw countRefusals.lessonGone(null, { moot: true });
		return { isDropped: true };
	},
});
