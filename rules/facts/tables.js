// The tables of facts that actions are decided on. Their rows are those of `GET /working-set`.
import { barcodesOf } from "../barcodes.js";
import { allEntries } from "../counts/tally.js";
import { barcodeKey } from "../gtin.js";
import { holdKey } from "../stock/holds.js";
import { holderKey, placeKey } from "../stock/lines.js";
import { fold } from "../text.js";

const CHUNKS = 64;

/** Which of a table's saved chunks holds the row with this key. */
export function chunkOf(key) {
	let hash = 0;
	for (let i = 0; i < key.length; i++) hash = (hash * 31 + key.charCodeAt(i)) % 1_000_003;
	return hash % CHUNKS;
}

function table(indexes = {}, { keyOf = (row) => row.id, keep = () => true } = {}) {
	return { keyOf, keep, indexes: { ...indexes, chunk: (row) => chunkOf(keyOf(row)) } };
}

const code = (field) => (row) => fold(row[field]);
const column = (field) => (row) => row[field];

/** The ids of lines and notes are unique only within their count. */
export const keyInCount = (countId, id) => `${countId};${id}`;
const shelfOf = (line) => keyInCount(line.countId, line.locationId);
const OF_A_COUNT = { keyOf: (row) => keyInCount(row.countId, row.id) };

const serialsIn = (rows) => rows.flatMap(({ serial }) => (serial ? fold(serial) : []));

const STOCK_INDEXES = {
	product: column("productId"),
	holder: holderKey,
	serial: ({ serial }) => (serial ? fold(serial) : []),
};

export const TABLES = {
	me: table(),
	people: table(),
	workCenters: table({ code: code("code") }),
	locations: table({ code: code("code") }),
	scales: table({ code: code("code") }),
	products: table({ code: code("sku"), barcode: (row) => barcodesOf(row).map(barcodeKey) }),
	containers: table({
		code: code("code"),
		parent: column("parentId"),
		location: column("locationId"),
	}),
	stockLines: table(STOCK_INDEXES, { keyOf: placeKey, keep: (line) => line.qtyBase > 0 }),
	// A lot that has run out keeps its expiry and its age, for when some of it comes back.
	emptyLines: table(STOCK_INDEXES, { keyOf: placeKey, keep: (line) => line.qtyBase === 0 }),
	orders: table({ code: code("number"), workCenter: column("workCenterId") }),
	counts: table({ code: code("code") }),
	countLines: table(
		{
			count: column("countId"),
			shelf: shelfOf,
			product: (line) => keyInCount(line.countId, line.productId),
			entry: (line) => allEntries(line).map(({ id }) => keyInCount(line.countId, fold(id))),
			packedAt: (line) => (line.containerId ? shelfOf(line) : []),
		},
		OF_A_COUNT,
	),
	countLessons: table({ count: column("countId") }, { keep: (row) => !row.isDropped }),
	countEntries: table({}, OF_A_COUNT),
	countNotes: table({ count: column("countId") }, OF_A_COUNT),
	pickOrders: table({
		code: code("number"),
		serial: ({ lines }) => serialsIn(lines.flatMap(({ picks }) => picks)),
	}),
	receipts: table({ code: code("number"), serial: ({ lines }) => serialsIn(lines) }),
	lotHolds: table({ goods: holdKey }, { keep: (hold) => !hold.releasedAt }),
	refusedActions: table({ status: column("status") }),
};
