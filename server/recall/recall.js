// A lot or a serial both ways: all that was made from it, and all that went into it.
import { fromThousandths } from "../../rules/quantities.js";
import { ascending, sortable } from "../../rules/text.js";
import { byId, groupBy, selectIn } from "../db/batches.js";
import { linesByHoldKey, loadHolds } from "../stock/holds.js";
import { findGoods } from "./find.js";
import { isLink, keyOf } from "./flows.js";
import { DOWNSTREAM, follow, UPSTREAM } from "./tree.js";

/** By type of movement: the total that it counts for, and the documents that it names. */
const SIDES = {
	putaway: { total: "received", table: "receipts", columns: ["partner"] },
	produce: { total: "made", table: "orders", columns: ["status"] },
	consume: { total: "used", table: "orders", columns: ["status"] },
	pick: { total: "shipped", table: "pickOrders", columns: ["partner"] },
};

const sumOf = (rows, name) =>
	fromThousandths(rows.reduce((sum, row) => sum + Number(row[name]), 0));

/** received + made − used − shipped + adjusted is what is left. */
function totalsOf(flows) {
	const byTotal = groupBy(flows, ({ type }) => SIDES[type]?.total ?? "adjusted");
	const change = (name) => sumOf(byTotal.get(name) ?? [], "change");
	return {
		received: change("received"),
		made: change("made"),
		used: 0 - change("used"),
		shipped: 0 - change("shipped"),
		adjusted: change("adjusted"),
	};
}

/** Gives `documentsOf(node, type)`. A document that was lost in a restore has no number. */
async function loadDocuments({ db, companyId }, nodes) {
	const flowsByType = groupBy(
		nodes.flatMap(({ flows }) => flows),
		({ type }) => type,
	);
	const found = {};
	for (const [type, { table, columns }] of Object.entries(SIDES)) {
		const ids = (flowsByType.get(type) ?? []).flatMap(({ documentId }) => documentId ?? []);
		const query = db.selectFrom(table).select(["id", "companyId", "number", ...columns]);
		found[type] = byId(
			(await selectIn(query, "id", ids)).filter((row) => row.companyId === companyId),
		);
	}
	return ({ flows }, type) => {
		const links = flows.filter((flow) => flow.type === type && flow.documentId && isLink(flow));
		return [...groupBy(links, ({ documentId }) => documentId)]
			.map(([id, own]) => {
				const serials = own.flatMap(({ pickedSerial }) => pickedSerial ?? []);
				const named = ["number", ...SIDES[type].columns].map((name) => [
					name,
					found[type].get(id)?.[name] ?? null,
				]);
				return {
					id,
					...Object.fromEntries(named),
					qtyBase: Math.abs(sumOf(own, "change")),
					...(serials.length > 0 && { serials }),
				};
			})
			.sort((a, b) => ascending(sortable(a.number), sortable(b.number)));
	};
}

/** Gives `linesOf(node)`: the rows of its stock lines, empty ones too. */
async function loadLines({ db }, nodes) {
	const goods = nodes.filter(({ orderId }) => !orderId);
	const byKey = await linesByHoldKey(db, goods);
	return (node) => byKey.get(keyOf(node)) ?? [];
}

const amountOf = ({ productId, lot, serial, change }) => ({
	productId,
	lot,
	serial,
	qtyBase: fromThousandths(Math.abs(change)),
});

async function describeTree(scope, down, up) {
	const nodes = [...down.nodes, ...up.nodes];
	const documentsOf = await loadDocuments(scope, nodes);
	const linesOf = await loadLines(scope, nodes);
	const holdOn = await loadHolds(scope.db, nodes);
	const withBeyond =
		(name, { beyond }) =>
		(order) => ({ ...order, [name]: (beyond.get(order.id) ?? []).map(amountOf) });

	function describe(node, isDownstream) {
		const { productId, lot, serial, level, orderId } = node;
		const lines = linesOf(node);
		const madeBy = documentsOf(node, "produce");
		return {
			productId,
			lot,
			serial,
			level,
			expiry: lines[0]?.expiry ?? null,
			hold: holdOn(node) ?? null,
			...totalsOf(node.flows),
			onHand: orderId ? null : sumOf(lines, "qty"),
			stock: lines
				.filter(({ qty }) => qty > 0)
				.map((line) => ({
					locationId: line.locationId,
					containerId: line.containerId,
					serial: line.serial,
					qtyBase: fromThousandths(line.qty),
				})),
			receipts: documentsOf(node, "putaway"),
			madeBy: isDownstream && level > 0 ? madeBy : madeBy.map(withBeyond("inputs", up)),
			...(isDownstream && {
				usedBy: documentsOf(node, "consume").map(withBeyond("outputs", down)),
			}),
			picks: documentsOf(node, "pick"),
		};
	}
	return {
		lots: down.nodes.map((node) => describe(node, true)),
		sources: up.nodes.slice(1).map((node) => describe(node, false)),
	};
}

/** With several `matches`, the asker has to name the product, and the tree stays empty. */
export async function readRecall(scope, query) {
	const matches = await findGoods(scope, query);
	const roots = matches.length > 1 && !query.productId ? [] : matches.slice(0, 1);
	const down = await follow(scope, roots, DOWNSTREAM);
	const up = await follow(scope, roots, UPSTREAM);
	return { matches, ...(await describeTree(scope, down, up)) };
}
