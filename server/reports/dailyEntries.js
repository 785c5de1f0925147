// The output, scrap and pauses of orders, by the company's days.
import { sql } from "kysely";
import { inChunks } from "../db/batches.js";

/** What is entered after an order was finished, such as a correction, counts at that finish. */
const countedAt = sql`case
	when o.status in ('completed', 'cancelled') and e.at > o."statusAt" then o."statusAt"
	else e.at end`;

/** The place in `days` of a row's `countedAt`: -1 before the first day, and null after the last. */
function dayIndex(days) {
	const ends = [days[0].from, ...days.map(({ until }) => until)];
	const cases = ends.map((end, i) => sql`when "countedAt" < ${end} then ${sql.lit(i - 1)}`);
	return sql`case ${sql.join(cases, sql` `)} end`.as("dayIndex");
}

/** An undone entry counts on no day, and neither does a by-product. */
const ownEntries = (db, list, orderIds) =>
	db
		.selectFrom("orderEntries as e")
		.innerJoin("orders as o", "o.id", "e.orderId")
		.where("e.orderId", "in", orderIds)
		.where("e.list", "=", list)
		.where("e.reversedRev", "is", null)
		.whereRef("e.productId", "=", "o.productId")
		.select(["e.orderId", "e.qty", "e.reason", "e.rev", "e.position", countedAt.as("countedAt")]);

const inOrderOfWork = (direction) => sql`partition by "orderId"
	order by "countedAt" ${direction}, rev ${direction}, "position" ${direction}
	rows unbounded preceding`;

/**
 * `{orderId, dayIndex, qty}`: the thousandths that an order had made by the end of a day on which it
 * has entries, earliest first. A total that is later set lower comes off the last output before it,
 * so each moment has the least total that the order has had since, and no day is negative.
 */
export const outputSoFar = (db, orderIds, days) =>
	inChunks(orderIds, (ids) =>
		db
			.with("own", () => ownEntries(db, "outputs", ids))
			.with("running", (withOwn) =>
				withOwn
					.selectFrom("own")
					.selectAll()
					.select(sql`sum(qty) over (${inOrderOfWork(sql`asc`)})`.as("soFar")),
			)
			.with("lasting", (withRunning) =>
				withRunning
					.selectFrom("running")
					.select(["orderId", dayIndex(days)])
					.select(sql`min("soFar") over (${inOrderOfWork(sql`desc`)})`.as("soFar")),
			)
			.selectFrom("lasting")
			.select(({ fn }) => ["orderId", "dayIndex", fn.max("soFar").as("qty")])
			.where("dayIndex", "is not", null)
			.groupBy(["orderId", "dayIndex"])
			.orderBy("dayIndex")
			.execute(),
	);

/** `{orderId, dayIndex, reason, qty}`, in thousandths. */
export const dailyScrap = (db, orderIds, days) =>
	inChunks(orderIds, (ids) =>
		db
			.with("own", () => ownEntries(db, "scraps", ids))
			.with("dated", (withOwn) => withOwn.selectFrom("own").selectAll().select(dayIndex(days)))
			.selectFrom("dated")
			.select(({ fn }) => ["orderId", "dayIndex", "reason", fn.sum("qty").as("qty")])
			.where("dayIndex", ">=", 0)
			.groupBy(["orderId", "dayIndex", "reason"])
			.execute(),
	);

/** `{orderId, at, pausedMs, reason}` of each pause that has ended since the first day began. */
export const endedPauses = (db, orderIds, [first]) =>
	inChunks(orderIds, (ids) =>
		db
			.selectFrom("orderEntries")
			.select(["orderId", "at", "pausedMs", "reason"])
			.where("orderId", "in", ids)
			.where("pausedMs", ">", 0)
			.where("at", ">", first.from)
			.execute(),
	);
