// Work on the floor that the server refused. Material may have been used all the same.
import { sql } from "kysely";
import { groupBy, selectIn } from "../db/batches.js";
import { readPage, whereWords } from "../http/pages.js";
import { pickOrders } from "../picking/pickOrders.js";
import { orders } from "../production/orders.js";
import { receipts } from "../putaway/receipts.js";
import { memberships } from "../records/memberships.js";
import { products } from "../records/products.js";
import { findRecords } from "../records/store.js";
import { actionText, FLOOR_ROUTES } from "./actionWording.js";
import { namesOf } from "./names.js";

const requestTo = (route) => `${JSON.stringify({ method: "POST", route }).slice(0, -1)}%`;

const authorOf = ({ originalUserId, userId }) => originalUserId ?? userId;

/** A retry keeps its action's author and `at`, and no two actions of a device share an `at`. */
const actionKey = (row) => `${authorOf(row)} ${row.at}`;

async function bookedActions({ db, companyId }, rows) {
	const booked = db
		.selectFrom("operations")
		.select(["userId", "originalUserId", "at"])
		.where("userId", "in", db.selectFrom("members").select("id").where("companyId", "=", companyId))
		.where("status", "<", 300);
	return new Set(
		(
			await selectIn(
				booked,
				"at",
				rows.map(({ at }) => at),
			)
		).map(actionKey),
	);
}

function refusedRows({ db, companyId }) {
	const refused = db
		.selectFrom("operations")
		.selectAll()
		.select(sql`${sql.ref("at")} || ${sql.ref("clientOpId")}`.as("position"))
		.select((eb) => eb.fn("lower", ["result"]).as("search"))
		.where("companyId", "=", companyId)
		.where("refusedRequest", "is not", null)
		.where((eb) =>
			eb.or(FLOOR_ROUTES.map((route) => eb("refusedRequest", "like", requestTo(route)))),
		);
	return db.selectFrom(refused.as("refused")).selectAll();
}

/** Gives the product that a request is about: its own, its line's, or its order's. */
async function productFinder(scope, requests) {
	const ids = requests.map(({ params }) => params.id).filter(Boolean);
	const documents = new Map();
	for (const kind of [orders, pickOrders, receipts]) {
		for (const [id, record] of await findRecords(scope, kind, ids)) documents.set(id, record);
	}
	function idOf({ params, body }) {
		const document = documents.get(params.id);
		const line = document?.lines?.find(({ id }) => id === params.lineId);
		return body.productId ?? (line ?? document)?.productId;
	}
	const found = await findRecords(scope, products, requests.map(idOf).filter(Boolean));
	return (request) => found.get(idOf(request));
}

const idsIn = ({ params, body }) => [
	params.id,
	body.workCenterId,
	body.parentId,
	body.containerId,
	body.locationId,
];

export async function listRefusedActions(scope, { query }) {
	const { items, nextCursor } = await readPage(
		whereWords(refusedRows(scope), "search", query.q),
		query,
		{
			by: "position",
			descending: true,
			toItem: (row) => ({ ...row, userId: authorOf(row), request: JSON.parse(row.refusedRequest) }),
		},
	);
	const requests = items.map(({ request }) => request);
	const productOf = await productFinder(scope, requests);
	const booked = await bookedActions(scope, items);
	const names = await namesOf(scope, requests.flatMap(idsIn));
	const people = await findRecords(
		scope,
		memberships,
		items.map(({ userId }) => userId),
	);

	function describe({ clientOpId, at, userId, request, result }) {
		const { code, message } = JSON.parse(result);
		const product = productOf(request);
		return {
			id: clientOpId,
			at,
			userId,
			userName: people.get(userId)?.name ?? null,
			action: actionText(request, { product, nameOf: (id) => names.get(id) }),
			productId: product?.id ?? null,
			code,
			message,
			bookedLater: booked.has(actionKey({ userId, at })),
		};
	}
	// Retries that failed again are one action, and its material was used once at most.
	const tries = groupBy(items.map(describe), (item) => `${actionKey(item)} ${item.action}`);
	return { items: [...tries.values()].map(([one]) => one), nextCursor };
}
