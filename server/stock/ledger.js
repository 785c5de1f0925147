// The one module that changes stock. Every balance stays the sum of its movements.
import { withFields } from "../../rules/objects.js";
import { fromThousandths, toThousandths } from "../../rules/quantities.js";
import { queueRefusals } from "../../rules/refusals/queue.js";
import { checkTracking, shortfallRefusal } from "../../rules/stock/lines.js";
import { isAfter, isOrderUnknown, oldestFirst } from "../../rules/stock/moments.js";
import { applyMovements, sidesOf } from "../../rules/stock/movements.js";
import { insertAll } from "../db/batches.js";
import { newId } from "../db/ids.js";
import { checkArchivedGainNothing } from "./archived.js";
import { earliestFor, loadHistory, MOMENT_COLUMNS, momentColumns } from "./history.js";
import { toLine } from "./lines.js";
import { openLines } from "./openLines.js";

const refOf = (row) => row && (row.containerId ?? row.locationId);

function movementRow(write, lines, movement) {
	const from = movement.from && lines.rowAt(movement.from);
	const to = movement.to && lines.rowAt(movement.to);
	const { productId, lot, lotKey, serial } = from ?? to;
	return {
		id: newId(),
		companyId: write.companyId,
		type: movement.type,
		productId,
		lot,
		lotKey: lotKey || null,
		serial,
		qty: toThousandths(movement.qtyBase),
		fromLineId: from?.id ?? null,
		toLineId: to?.id ?? null,
		fromRef: refOf(from) ?? movement.ref ?? null,
		toRef: refOf(to) ?? movement.ref ?? null,
		orderId: movement.orderId ?? null,
		countId: movement.countId ?? null,
		entryId: movement.entryId ?? null,
		observationId: movement.observationId ?? null,
		reason: movement.reason ?? null,
		note: movement.note || null,
		userId: write.userId,
		sentBy: write.sentBy,
		clientOpId: write.clientOpId,
		bookedRev: write.rev,
		...momentColumns(movement.moment),
	};
}

/** Saves what these movements do. Gives their rows, and those of `offsets`, which change no balance. */
async function book(write, lines, movements, offsets = []) {
	const dated = movements.map((movement) => withFields(movement, { at: movement.moment.at }));
	const applied = applyMovements(lines.books, dated, { findsMissing: write.approved });
	await checkArchivedGainNothing(write, applied.movements);
	await lines.save(applied);
	const rows = [...applied.movements, ...offsets]
		.filter(({ type, qtyBase }) => type !== "adjust" || qtyBase !== 0)
		.map((movement) => movementRow(write, lines, movement));
	await insertAll(write.db, "movements", rows);
	return rows;
}

async function momentOfMovement(write, { moment, datedLike, orderId, at }) {
	if (!datedLike) return moment ?? write.moment;
	const ofOrder = write.db
		.selectFrom("movements")
		.select(MOMENT_COLUMNS)
		.where("orderId", "=", orderId);
	const original = await ofOrder.where("entryId", "=", datedLike).executeTakeFirst();
	return original ?? moment ?? { at: at ?? write.at, rev: write.rev };
}

/** The first observation of a line after a movement's moment, if there is one. */
async function observationAfter({ db, now, clockSetBackRev }, row, { type, product, moment }) {
	const mayBeAhead = moment.clockJumped || moment.rev < clockSetBackRev;
	const since = mayBeAhead ? earliestFor(moment, now) : moment.at;
	if (row.observedAt === null || row.observedAt < since) return null;
	const ofLine = db.selectFrom("observations").selectAll().where("lineId", "=", row.id);
	const observations = (await ofLine.where("at", ">=", since).execute())
		// A client that does not say what it had seen cannot have acted before a time to come.
		.filter(({ at }) => moment.seenRev != null || at <= now);
	// Nobody can tell whether what moved in the middle of a tally had been counted yet.
	const isMidTally = (one) =>
		type !== "adjust" && one.startedAt && one.startedAt < moment.at && isAfter(one, moment);
	const isUnknown = (one) => isMidTally(one) || isOrderUnknown(one, moment, now);
	const [first] = observations
		.filter((one) => isAfter(one, moment) && !isUnknown(one))
		.sort(oldestFirst);
	if (first || !observations.some(isUnknown)) return first;
	throw queueRefusals.recountFirst({ product, line: toLine(row) });
}

/**
 * Books movements (rules/stock/movements.js), and gives their rows. One may bring its own `moment`.
 *
 * A movement from before an observation of its line is already in that balance. It is booked with
 * an opposite adjustment, so the balance stands and the history stays whole.
 * `loaded` has stock lines, by key, that this write has just read.
 */
export async function bookMovements(write, given, loaded) {
	if (given.length === 0) return [];
	const places = given.flatMap(({ from, to }) => [from, to]).filter(Boolean);
	const lines = await openLines(write, places, loaded);
	const movements = [];
	const offsets = [];
	for (const one of given) {
		const movement = withFields(one, { moment: await momentOfMovement(write, one), counted: [] });
		for (const [side, to, change] of sidesOf(movement)) {
			const observation = await observationAfter(write, lines.rowAt(to), movement);
			if (!observation) continue;
			const { id: observationId, countId } = observation;
			const offset = { type: "adjust", reason: "alreadyCounted", qtyBase: -change, to };
			offsets.push({ ...offset, observationId, countId, moment: observation });
			movement.counted.push(side);
		}
		movements.push(movement);
	}
	return book(write, lines, movements, offsets);
}

/**
 * Books observations `{product, place, qtyBase}`, and gives the rows of their adjustments. Each fixes
 * the balance of one line at one moment, and what moved since stays on top. One may add its own
 * `moment`, `expiry`, `note` and `countId`. One that a later observation covers books nothing, so
 * several of one line come oldest first.
 */
export async function bookObservations(write, given) {
	if (given.length === 0) return [];
	const observations = given.map((observation) => ({ moment: write.moment, ...observation }));
	const lines = await openLines(
		write,
		observations.map(({ place }) => place),
	);
	const history = await loadHistory(
		write.db,
		lines.stored,
		observations.map(({ moment }) => moment),
	);
	const rows = [];
	const adjusted = new Map();

	/** Gives the difference to the books, in thousandths. */
	function observe(row, id, { qtyBase, moment, countId = null, startedAt = null }) {
		if (history.isObservedAfter(row, moment)) return 0;
		rows.push({
			id,
			companyId: write.companyId,
			lineId: row.id,
			countId,
			startedAt,
			...momentColumns(moment),
		});
		if (row.observedAt === null || row.observedAt < moment.at) row.observedAt = moment.at;
		const before = adjusted.get(row) ?? 0;
		adjusted.set(row, toThousandths(qtyBase) - history.balanceAt(row, moment));
		return adjusted.get(row) - before;
	}

	const adjustments = observations.map((observation) => {
		const { product, place, moment, expiry, note, countId } = observation;
		const row = lines.rowAt(place);
		checkTracking(product, row, observation.qtyBase);
		const observationId = newId();
		const qtyBase = fromThousandths(observe(row, observationId, observation));
		const shortfall = () => shortfallRefusal(product, toLine(row), -qtyBase, Infinity);
		const stated = { expiry, setsExpiry: true, note, countId, observationId, shortfall };
		return { type: "adjust", product, qtyBase, to: place, moment, ...stated };
	});
	await insertAll(write.db, "observations", rows);
	return book(write, lines, adjustments);
}
