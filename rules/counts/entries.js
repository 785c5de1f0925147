// Putting entries onto the lines of a count.
import { lineAt, linesOfSerial, needPlace, placeNeeds } from "../facts/stock.js";
import { keyInCount } from "../facts/tables.js";
import { need } from "../facts/view.js";
import { outcomeOf } from "../refusal.js";
import { countRefusals } from "../refusals/counts.js";
import { holderKey, placeKey } from "../stock/lines.js";
import { fold } from "../text.js";
import { weighingOf } from "../weights.js";
import { countedPlace, entryOf } from "./entry.js";
import { learnt, recordTareOf, tareId, tareOf } from "./lessons.js";
import { plusMinusOf } from "./sample.js";
import { checkInScope, coversLocation } from "./scope.js";
import { blankLine, isCounted, withCountEntry } from "./tally.js";

/** The lines that can settle a body's lot or serial: a serial's anywhere, and a lot's in its place. */
function knownLines(facts, countId, product, body) {
	if (product.tracking === "none") return [];
	const ofProduct = (line) => line.productId === product.id;
	if (body.serial) {
		const earlier = facts.emptyLines.by("serial", fold(body.serial)).filter(ofProduct);
		return [linesOfSerial(facts, body)[0] ?? earlier.at(-1)].filter(Boolean);
	}
	if (body.lot) return [facts.stockLines.get(placeKey(body))].filter(Boolean);
	return [
		...facts.countLines.by("product", keyInCount(countId, product.id)).filter(isCounted),
		...facts.stockLines.by("holder", holderKey(body)).filter(ofProduct),
	];
}

function placeMeant(facts, countId, body) {
	const { product } = needPlace(facts, body);
	return countedPlace(product, knownLines(facts, countId, product, body), body);
}

/** Where the counter stood, when a body names a container alone. */
function locationOfContainer(count, container, { missing }) {
	const trail = container.trail ?? [container.locationId];
	const known = trail.slice(0, missing ? undefined : 1).find((id) => coversLocation(count, id));
	if (known || count.locationIds.length === 1) return known ?? count.locationIds[0];
	throw countRefusals.containerNotInCount(container);
}

const isWeighed = ({ scaleCode, weightKg }) => scaleCode != null || weightKg != null;

const scalesOf = (body) => [outcomeOf(() => weighingOf(body)).value?.scaleId, body.sampleScale];

export function entryNeeds(facts, countId, bodies) {
	const isTracked = ({ productId }) =>
		(facts.products.get(productId)?.tracking ?? "none") !== "none";
	const tracked = bodies.filter(isTracked);
	const places = bodies.flatMap(
		(body) => outcomeOf(() => placeMeant(facts, countId, body)).value ?? [],
	);
	return {
		counts: [countId],
		...placeNeeds(bodies),
		containers: bodies.flatMap(({ containerId, carrierId }) => [containerId, carrierId]),
		containerTrails: bodies
			.filter(({ containerId, locationId }) => containerId && !locationId)
			.map(({ containerId }) => ({ countId, containerId })),
		stock: placeNeeds(tracked.filter(({ serial }) => !serial)).stock,
		serials: tracked.flatMap(({ productId, serial }) => (serial ? { productId, serial } : [])),
		countLinesOfProducts: tracked.flatMap(({ productId, lot, serial }) =>
			lot || serial ? [] : { countId, productId },
		),
		countLines: places.map((place) => ({ countId, id: placeKey(place) })),
		countNotes: bodies.flatMap(({ noteId }) => (noteId ? { countId, id: noteId } : [])),
		countLessons: bodies.some(isWeighed) ? places.map(tareId) : [],
		scalesByCode: bodies.filter(isWeighed).flatMap(scalesOf),
	};
}

/** An entry with another tare than the known one teaches it. A label's weight is net already. */
function tareTaught(facts, count, place, entry, actor) {
	const { tareKg, scaleId, typed } = entry;
	if (!(scaleId || typed) || tareKg === (tareOf(facts, place)?.tareKg ?? 0)) return [];
	const { productId, locationId, containerId } = place;
	const lesson = { id: tareId(place), kind: "tare", productId, locationId, containerId, tareKg };
	return learnt(facts, count.id, { ...lesson, recordKg: recordTareOf(facts, place) }, actor);
}

/** The decision for bodies that each have their entry's `id`. */
export function decideEntries(facts, count, bodies, actor) {
	const lines = new Map();
	const countLessons = [];
	const countEntries = bodies.map((body) => {
		const { product, location, container } = needPlace(facts, body);
		if (body.carrierId) need(facts.containers, body.carrierId, "Container");
		if (body.noteId) need(facts.countNotes, keyInCount(count.id, body.noteId), "Note");
		if (!actor.approved) checkInScope(count, { product, location });
		const locationId = body.locationId ?? locationOfContainer(count, container, body);
		const place = placeMeant(facts, count.id, body);
		const stock = lineAt(facts, place);
		const id = placeKey(place);
		const before =
			lines.get(id) ??
			facts.countLines.get(keyInCount(count.id, id)) ??
			blankLine(count, product, { ...stock, ...place }, locationId);
		const entry = entryOf(count, product, { ...body, locationId }, actor);
		const plusMinus = plusMinusOf(facts, product, entry, body);
		const line = withCountEntry(before, plusMinus ? { ...entry, plusMinus } : entry);
		countLessons.push(...tareTaught(facts, count, place, entry, actor));
		lines.set(id, { ...line, expectedQty: stock.qtyBase });
		return { countId: count.id, id: fold(body.id), lineId: id };
	});
	return { records: { countEntries, countLines: [...lines.values()], countLessons } };
}
