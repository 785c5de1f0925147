// What came into and went out of lots, serials and orders, summed from their movements.
//
// Goods are `{productId, lot, serial}`: one serial, or else one lot. What an order made of an
// untracked product adds its `orderId`, since nothing else tells it from the rest.
import { sql } from "kysely";
import { holdKey } from "../../rules/stock/holds.js";
import { fold } from "../../rules/text.js";
import { groupBy, selectIn } from "../db/batches.js";
import { linesOfGoods } from "../stock/holds.js";

export const keyOf = ({ productId, lot, serial }) =>
	holdKey({ productId, lot: serial ? null : lot, serial });

/** A move between two places changes nothing. */
const CHANGE = sql`sum(case when "toLineId" is null then -qty when "fromLineId" is null then qty else 0 end)`;

/** A weighing too small to book is a movement of 0, and its undo is a second one. */
const TINY_USES = sql`2 * count(distinct case when qty = 0 then "entryId" end) - count(case when qty = 0 then 1 end)`;

const summed = (movements, columns) =>
	movements
		.select([CHANGE.as("change"), TINY_USES.as("tinyUses")])
		.select(Object.entries(columns).map(([name, column]) => column.as(name)))
		.groupBy(Object.values(columns));

const columnsNamed = (...names) => Object.fromEntries(names.map((name) => [name, sql.ref(name)]));

/** What was undone or wholly returned leaves no link. */
export const isLink = ({ type, change, tinyUses }) =>
	type === "consume" ? change < 0 || tinyUses > 0 : change !== 0;

/**
 * By the key of each of `goods`, its flows `{type, documentId, serial, change}` in thousandths.
 * Without `byUser`, what orders used is one sum, since a lot of salt may have gone into thousands.
 */
export async function flowsOf({ db }, goods, { byUser }) {
	const movements = db.selectFrom("movements");
	const ofOrder = byUser
		? sql`type in ('produce', 'pick', 'consume')`
		: sql`type in ('produce', 'pick')`;
	const columns = {
		...columnsNamed("type", "productId"),
		documentId: sql`case when type = 'putaway' then "fromRef" when ${ofOrder} then "orderId" end`,
	};
	const bySerial = summed(movements, { ...columns, ...columnsNamed("serial") });
	const byLot = summed(movements, {
		...columns,
		...columnsNamed("lotKey"),
		pickedSerial: sql`case when type = 'pick' then serial end`,
	});

	const lotKeys = goods.flatMap(({ lot, serial, orderId }) => (serial || orderId ? [] : fold(lot)));
	const lines = await linesOfGoods(
		db,
		goods.filter(({ serial }) => serial),
	);
	const lineIds = lines.map(({ id }) => id);
	const rows = [
		// By the lot alone, or SQLite may walk the product's whole history instead.
		...(await selectIn(byLot, "lotKey", lotKeys)).map((row) => ({ ...row, lot: row.lotKey })),
		...(await selectIn(bySerial, "fromLineId", lineIds)),
		...(await selectIn(bySerial.where("fromLineId", "is", null), "toLineId", lineIds)),
	];
	for (const { productId, lot, orderId } of goods.filter((one) => one.orderId)) {
		const made = await summed(movements, columns).where("orderId", "=", orderId).execute();
		rows.push(
			...made
				.filter((row) => row.type === "produce" && row.productId === productId)
				.map((row) => ({ ...row, lot })),
		);
	}
	return groupBy(rows, keyOf);
}

/**
 * By order id, the `{productId, lot, serial, change}` of its movements of one `type`. Serials that
 * were made as one lot stay together, and one that was used is named by itself.
 */
export async function goodsOfOrders({ db }, orderIds, type) {
	const own = type === "produce" ? sql`case when lot is null then serial end` : sql.ref("serial");
	const query = summed(db.selectFrom("movements").where("type", "=", type), {
		...columnsNamed("type", "orderId", "productId", "lot"),
		ownSerial: own,
	});
	const rows = await selectIn(query.orderBy("productId").orderBy("lot"), "orderId", orderIds);
	const links = rows.filter(isLink).map((row) => ({ ...row, serial: row.ownSerial }));
	return groupBy(links, ({ orderId }) => orderId);
}
