// What a list of orders can be sorted by, beside their number. records/sortedPage.js says how.
import { sql } from "kysely";
import { ORDER_STATUSES } from "../../rules/production/order.js";
import { dayAt, startOfDay } from "../../rules/time.js";
import { isPostgres } from "../db/postgres.js";

const byText = (value) => ({ type: "text", value });
const byNumber = (value) => ({ type: "number", value });

const secondsOf = (db, moment) =>
	isPostgres(db)
		? sql`floor(extract(epoch from cast(${moment} as timestamptz)))`
		: sql`unixepoch(${moment})`;

/** How long after its due day began an order was completed, or else today began. */
function lateness({ db, timeZone }) {
	const today = startOfDay(dayAt(Date.now(), timeZone), timeZone);
	const until = sql`case status when 'completed' then "statusAt" when 'cancelled' then null else ${today} end`;
	const seconds = sql`${secondsOf(db, until)} - ${secondsOf(db, sql`"dueDate" || 'T00:00:00Z'`)}`;
	return byNumber(sql`coalesce(${seconds}, ${sql.lit(Number.MIN_SAFE_INTEGER)})`);
}

const steps = ORDER_STATUSES.map((status, step) => sql`when ${status} then ${sql.lit(step)}`);

export const ORDER_SORTS = {
	// A long name is cut, so that it fits into a cursor.
	product: () =>
		byText(sql`(select lower(substr(name, 1, 40)) from products where products.id = "productId")`),
	workCenter: () =>
		byText(
			sql`(select substr(w."sortKey", 1, 80) from "workCenters" as w where w.id = "workCenterId")`,
		),
	plannedQty: () => byNumber(sql.ref("plannedQty")),
	producedQty: () => byNumber(sql.ref("producedQty")),
	dueDate: () => byText(sql`coalesce("dueDate", 'none')`),
	lateness,
	status: () => byNumber(sql`case status ${sql.join(steps, sql` `)} end`),
};
