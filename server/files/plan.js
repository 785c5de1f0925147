// An import is read and judged while the plant works on. Only its saving takes the write lock.
//
// An importer has:
// - `gather(rows, faults)`, if several rows make one record: a row for each, `partSize` at a time
// - `judge(scope, rows, faults)`: an entry `{row, values, key, isNew, changes}` for each sound row
// - `judgeTogether(scope, entries, faults)`: the checks across rows
// - `judgeUses(scope, entries, faults)`, if open work can forbid a change: runs again before saving
// - `describe(scope, entries)`: `{title, cells}` for each, which a dry run shows
// - `save(write, entries)`
// - `dependsOn`: the kinds of record whose change calls for judging the whole file again
// - `touchedSince(write, rev)`, if work on the floor can outdate single entries: a test for those
import { isoTime } from "../../rules/time.js";
import { IMPORT_COLUMNS } from "../../rules/files/columns.js";
import { gatherFaults } from "../../rules/files/faults.js";
import { remembering, rowsOf } from "../records/store.js";
import { changing } from "./checks.js";
import { inParts } from "./inParts.js";
import { locationLayout, orderLayout } from "./layouts.js";
import { pickOrderLayout, receiptLayout, recipeLayout } from "./lineLayouts.js";
import { linesImport } from "./linesImport.js";
import { productImport } from "./productImport.js";
import { readFile } from "./readFile.js";
import { recordImport } from "./recordImport.js";
import { stockImport } from "./stockImport.js";

const IMPORTERS = {
	products: productImport,
	locations: recordImport(locationLayout),
	stock: stockImport,
	"production-orders": recordImport(orderLayout),
	recipes: linesImport(recipeLayout),
	receipts: linesImport(receiptLayout),
	"pick-orders": linesImport(pickOrderLayout),
};
const MOST_PREVIEWED = 100;

async function judgeEach(scope, importer, rows, faults) {
	const entries = [];
	for await (const part of inParts(rows, importer.partSize)) {
		if (faults.isFull()) break;
		entries.push(...(await importer.judge(remembering(scope), part, faults)));
	}
	return entries;
}

async function judgeAll(scope, importer, rows, faults) {
	const entries = await judgeEach(scope, importer, rows, faults);
	if (!faults.isFull()) await importer.judgeTogether(scope, entries, faults);
	if (!faults.isFull()) await importer.judgeUses?.(scope, entries, faults);
	faults.check();
	return entries;
}

/** Reads and judges a file. It is refused with all its faults, or else gives a plan. */
export async function planImport(scope, kind, bytes, options) {
	const importer = IMPORTERS[kind];
	const faults = gatherFaults();
	const { rows, ...reading } = await readFile(bytes, IMPORT_COLUMNS[kind], options, faults);
	const { rev } = await scope.db
		.selectFrom("companies")
		.select("rev")
		.where("id", "=", scope.companyId)
		.executeTakeFirstOrThrow();
	const topics = new Set();
	const items = importer.gather?.(rows, faults) ?? rows;
	const entries = await judgeAll({ ...scope, now: isoTime(), topics }, importer, items, faults);
	return { importer, rev, entries, topics, ...reading };
}

function tally(entries) {
	const created = entries.filter(({ isNew }) => isNew).length;
	return { created, updated: entries.length - created };
}

/** What a plan would do. Changes to what exists come first, as they are the ones to look at. */
export async function previewImport(scope, { importer, entries, leftOut, readAs }) {
	const changed = changing(entries);
	const shown = changed.toSorted((a, b) => a.isNew - b.isNew).slice(0, MOST_PREVIEWED);
	const described = await importer.describe(scope, shown);
	return {
		...tally(entries),
		unchanged: entries.length - changed.length,
		archived: entries.filter(({ archived }) => archived).length,
		changes: shown.map(({ row, isNew }, index) => ({ row, isNew, ...described[index] })),
		...leftOut,
		readAs,
	};
}

/** The plan's entries, judged again where what they rest on has changed since. */
async function currentEntries(write, { importer, entries, rev }) {
	const faults = gatherFaults();
	for (const kind of importer.dependsOn) {
		const changed = await rowsOf(write, kind).where("rev", ">", rev).limit(1).executeTakeFirst();
		if (changed) return judgeAll(write, importer, entries, faults);
	}
	const isTouched = (await importer.touchedSince?.(write, rev)) ?? (() => false);
	const fresh = await judgeEach(write, importer, entries.filter(isTouched), faults);
	const current = entries.filter((entry) => !isTouched(entry)).concat(fresh);
	await importer.judgeUses?.(write, current, faults);
	faults.check();
	return current;
}

export async function saveImport(write, plan) {
	const { importer, leftOut } = plan;
	const entries = await currentEntries(write, plan);
	await importer.save(write, entries);
	for (const topic of plan.topics) write.topics.add(topic);
	const told = Object.entries(leftOut).filter(([, names]) => names.length > 0);
	return { ...tally(entries), ...Object.fromEntries(told) };
}
