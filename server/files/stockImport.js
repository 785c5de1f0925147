// Imports balances. Each row is a stock adjustment.
import { judgeAdjustment } from "../../rules/stock/adjustment.js";
import { fromThousandths } from "../../rules/quantities.js";
import { fileRefusals } from "../../rules/refusals/files.js";
import { generalRefusals } from "../../rules/refusals/general.js";
import { placeKey, placeOf } from "../../rules/stock/lines.js";
import { containers } from "../stock/containers.js";
import { groupBy } from "../db/batches.js";
import { locations } from "../records/locations.js";
import { products } from "../records/products.js";
import { bookMovements, bookObservations } from "../stock/ledger.js";
import { serialHistory, serialKey, toLine } from "../stock/lines.js";
import { storedLines } from "../stock/openLines.js";
import { changing, checkKeysOnce, columnAtFault, differences, loadNamed } from "./checks.js";
import { inParts, SAVED_ROWS } from "./inParts.js";
import { checkExpiries, checkSerials, checkZerosKept, someLinesAt } from "./stockChecks.js";

const NOTE = "Import";
const NAMED = {
	sku: ["productId", products],
	location: ["locationId", locations],
	container: ["containerId", containers],
};

function titleOf({ values: { sku, location, container }, observation: { place } }) {
	const item = [sku, place.lot && `lot ${place.lot}`, place.serial && `serial ${place.serial}`];
	return `${item.filter(Boolean).join(", ")} ${container ? `in ${container}` : `at ${location}`}`;
}

const placeNamed = ({ lot, serial }, { sku: product, location, container }) =>
	placeOf({
		productId: product.id,
		locationId: location?.id,
		containerId: container?.id,
		lot,
		serial,
	});

/** The lines that could fill in what a row leaves out: its lot, or its serial. */
async function candidateLines(scope, product, place, bySerial) {
	if (place.serial) return (bySerial.get(serialKey(product.id, place.serial)) ?? []).map(toLine);
	const isWhole = product.tracking === "none" || (product.tracking === "batch" && place.lot);
	return isWhole ? [] : (await someLinesAt(scope, place)).map(toLine);
}

async function observationOf(scope, { values, named, place }, bySerial) {
	const { sku: product, location, container } = named;
	if (container && location && container.locationId !== location.id) {
		throw fileRefusals.containerElsewhere(values);
	}
	const lines = await candidateLines(scope, product, place, bySerial);
	const { qty: qtyBase, expiry } = values;
	return judgeAdjustment(product, lines, { ...place, qtyBase, expiry, note: NOTE });
}

const cellsOf = ({ observation: { qtyBase, expiry }, current }) =>
	differences({ qty: qtyBase, ...(expiry && { expiry }) }, current);

/** Completes each entry with what its line holds now. */
async function compareWithBooks({ db }, entries) {
	const places = entries.map(({ observation }) => observation.place);
	const held = (await storedLines(db, places)).filter(({ qty }) => qty > 0);
	const byKey = new Map(held.map((line) => [line.key, line]));
	for (const entry of entries) {
		const line = byKey.get(entry.key);
		entry.current = line ? { qty: fromThousandths(line.qty), expiry: line.expiry } : null;
		entry.isNew = !line && entry.observation.qtyBase > 0;
		entry.changes = line ? cellsOf(entry).length > 0 : entry.isNew;
	}
	return entries;
}

/** Finds the rows for which the ledger would refuse the whole file. */
function checkArchived(entries, faults) {
	for (const { row, archivedName, observation, current } of entries) {
		if (!archivedName || observation.qtyBase <= (current?.qty ?? 0)) continue;
		faults.add(row, archivedName.column, generalRefusals.archived(archivedName.value));
	}
}

function archivedNameIn({ values, named }) {
	const column = Object.keys(named).find((name) => named[name].archived);
	return column && { column, value: values[column] };
}

/** A row that only gives a lot its expiry says nothing new about the quantity. */
const toRedating = ({ product, place, expiry }) => ({
	type: "adjust",
	product,
	to: place,
	qtyBase: 0,
	expiry,
	setsExpiry: true,
});

export const stockImport = {
	dependsOn: [products],

	async judge(scope, rows, faults) {
		const recordsOf = await loadNamed(scope, NAMED, rows, faults);
		const placed = rows.flatMap(({ row, values }) => {
			const named = recordsOf({ row, values });
			return named ? { row, values, named, place: placeNamed(values, named) } : [];
		});
		const serials = await serialHistory(
			scope,
			placed.map(({ place }) => place),
		);
		const bySerial = groupBy(serials, (line) => line.serialKey);
		const entries = [];
		for (const line of placed) {
			const { row, values } = line;
			try {
				const observation = await observationOf(scope, line, bySerial);
				const key = placeKey(observation.place);
				entries.push({ row, values, key, observation, archivedName: archivedNameIn(line) });
			} catch (error) {
				faults.caught(row, columnAtFault, error);
			}
		}
		return compareWithBooks(scope, entries);
	},

	async judgeTogether(scope, entries, faults) {
		const byKey = checkKeysOnce(entries, "sku", titleOf, faults);
		checkExpiries(entries, faults);
		checkArchived(entries, faults);
		await checkSerials(scope, byKey, faults);
		await checkZerosKept(scope, byKey, faults);
	},

	describe: (_scope, entries) =>
		entries.map((entry) => ({ title: titleOf(entry), cells: cellsOf(entry) })),

	/** A row that agrees with the books is no observation: work that has yet to sync must count. */
	async save(write, entries) {
		const keepsQty = ({ observation, current }) => observation.qtyBase === current?.qty;
		const observationsOf = (some) => some.map(({ observation }) => observation);
		const redated = observationsOf(changing(entries).filter(keepsQty)).map(toRedating);
		for await (const part of inParts(redated, SAVED_ROWS)) await bookMovements(write, part);
		const observations = observationsOf(changing(entries).filter((entry) => !keepsQty(entry)));
		// Emptied lines go first, so that a serial can leave one place and turn up in another.
		observations.sort((a, b) => Math.sign(a.qtyBase) - Math.sign(b.qtyBase));
		for await (const part of inParts(observations, SAVED_ROWS)) await bookObservations(write, part);
	},
};
