// What each order adds to each figure of a report. rules/reports/totals.js says what a share holds.
import { setImmediate as nextTurn } from "node:timers/promises";
import { daysLate } from "../../rules/production/lateness.js";
import { massBalance } from "../../rules/production/massBalance.js";
import { isRemainder } from "../../rules/production/remainder.js";
import { fromThousandths } from "../../rules/quantities.js";
import { splitOverDays } from "../../rules/reports/period.js";
import { FIGURES } from "../../rules/reports/totals.js";
import { dayAt, isoTime } from "../../rules/time.js";
import { byId, chunks } from "../db/batches.js";
import { totalsByOrder, withLists } from "../production/entries.js";
import { products } from "../records/products.js";
import { findRecords } from "../records/store.js";
import { dailyScrap, endedPauses, outputSoFar } from "./dailyEntries.js";
import { periodOrders } from "./periodOrders.js";

/** SQLite never yields, and the floor's scans must not wait for a quarter's report. */
const ORDERS_A_TURN = 100;

const isAmong = (days, day) => Boolean(day) && day >= days[0].day && day <= days.at(-1).day;

const completionDay = ({ status, statusAt }, timeZone) =>
	status === "completed" ? dayAt(statusAt, timeZone) : null;

const completions = ({ timeZone }, orders, days) =>
	[...orders.values()]
		.map((order) => ({ order, day: completionDay(order, timeZone) }))
		.filter(({ day }) => isAmong(days, day));

/** The order for a remainder adds no plan: its quantity is in that of the first order. */
const planShares = ({ timeZone }, orders, days) =>
	[...orders.values()]
		.filter((order) => order.status !== "cancelled" && !isRemainder(order))
		.map((order) => ({
			order,
			day: order.dueDate ?? completionDay(order, timeZone),
			plannedQty: order.plannedQty,
		}))
		.filter(({ day }) => isAmong(days, day));

async function madeShares({ db }, orders, days) {
	const before = new Map();
	return (await outputSoFar(db, orders.keys(), days)).flatMap(({ orderId, dayIndex, qty }) => {
		const soFar = Math.max(0, qty);
		const madeQty = fromThousandths(soFar - (before.get(orderId) ?? 0));
		before.set(orderId, soFar);
		if (dayIndex < 0 || madeQty === 0) return [];
		return { order: orders.get(orderId), day: days[dayIndex].day, madeQty };
	});
}

async function scrapShares({ db }, orders, days) {
	return (await dailyScrap(db, orders.keys(), days)).map(({ orderId, dayIndex, reason, qty }) => ({
		order: orders.get(orderId),
		day: days[dayIndex].day,
		reason,
		qty: fromThousandths(qty),
	}));
}

async function pauseShares({ db }, orders, days) {
	const now = Date.now();
	const goingOn = [...orders.values()]
		.filter(({ status }) => status === "paused")
		.map(({ id, statusAt, pauseReason }) => ({
			orderId: id,
			at: isoTime(now),
			pausedMs: now - Date.parse(statusAt),
			reason: pauseReason,
		}));
	const pauses = [...(await endedPauses(db, orders.keys(), days)), ...goingOn];
	return pauses.flatMap(({ orderId, at, pausedMs, reason }) =>
		splitOverDays(days, at, pausedMs).map((part) => ({
			...part,
			order: orders.get(orderId),
			reason,
		})),
	);
}

/** Only a completed order has a yield: until then, material is in the mixer. */
async function yieldShares(scope, orders, days) {
	const completed = completions(scope, orders, days);
	const totals = await totalsByOrder(
		scope.db,
		completed.map(({ order }) => order.id),
	);
	const whole = completed.map(({ order }) => withLists(order, totals.get(order.id)));
	const named = whole.flatMap((order) => [order, ...order.uses, ...order.outputs]);
	const ids = new Set(named.flatMap(({ productId }) => productId ?? []));
	const found = await findRecords(scope, products, ids);
	return completed.flatMap((share, index) => {
		const { inKg, outKg, yieldPct } = massBalance(whole[index], (id) => found.get(id));
		return yieldPct === null ? [] : { ...share, inKg, outKg };
	});
}

const completionShares = (scope, orders, days) =>
	completions(scope, orders, days).map((share) => ({
		...share,
		daysLate: daysLate(share.order, null, scope.timeZone),
	}));

const SOURCES = {
	output: [planShares, madeShares],
	scrap: [scrapShares],
	paused: [pauseShares],
	yield: [yieldShares],
	completed: [completionShares],
};

/** Of one `figure`, `workCenterId` or `productId`, or else of all. */
export async function sharesOf(scope, days, { figure: wanted, ...filters }) {
	const shares = [];
	for (const some of chunks(await periodOrders(scope, days, filters), ORDERS_A_TURN)) {
		const orders = byId(some);
		for (const figure of wanted ? [wanted] : FIGURES) {
			for (const source of SOURCES[figure]) {
				for (const share of await source(scope, orders, days)) shares.push({ figure, ...share });
			}
		}
		await nextTurn();
	}
	return shares;
}
