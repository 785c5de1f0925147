// A count's differences and notes as a CSV file.
import { differencePct, isLarge, LARGE_PCT } from "../../../rules/counts/review.js";
import { toCsv } from "../../../rules/csv.js";
import { countersText, identifiedText, remarkText } from "./words.js";

const FLAG = `over${LARGE_PCT}Pct`;
const COLUMNS = [
	"location",
	"container",
	"sku",
	"name",
	"lot",
	"serial",
	"unit",
	"expected",
	"counted",
	"difference",
	"differencePct",
	FLAG,
	"estimated",
	"unmarked",
	"countedBy",
	"countedAt",
	"note",
	"remark",
	"plusMinus",
];

const yes = (flag) => (flag ? "yes" : null);

function lineRecord(view, line) {
	const { sku, name, baseUnit } = view.products.get(line.productId);
	return {
		...line,
		container: view.containers.get(line.containerId)?.code,
		sku,
		name,
		unit: baseUnit,
		expected: line.expectedQty,
		counted: line.countedQty,
		difference: line.differenceQty,
		differencePct: differencePct(line),
		[FLAG]: yes(isLarge(line)),
		estimated: yes(line.estimated),
		unmarked: yes(line.unmarked),
		remark: remarkText(view, line),
	};
}

export function reviewCsv(view, { lines, notes, counted }) {
	const remarkOn = (note) => identifiedText(view, note, counted) ?? "Not identified";
	const records = [
		...lines.map((line) => lineRecord(view, line)),
		...notes.map((note) => ({ ...note, entries: [note], remark: remarkOn(note) })),
	];
	const signedOff = ({ entries, ...record }) => ({
		...record,
		location: view.locations.get(record.locationId)?.code,
		countedBy: countersText(view, entries),
		countedAt: entries.at(-1)?.at,
	});
	return toCsv(COLUMNS, records.map(signedOff));
}
