// Who did the work and who sent it, what each action had seen, and the list of refused actions.
import { createHash, randomUUID } from "node:crypto";
import { addColumns, createIndex, createTable } from "../tables.js";

const MOMENT = { seenRev: "bigint", clockJumped: "integer" };

const FLOOR_ROUTE =
	/^\/(registrations|production-orders\/bulk|(production-orders|pick-orders|containers|receipts|counts)\/:id\/(?!post).*)$/;
const CHANGES_NO_BOOKS = /\/(registrations|accept|start|pause|cancel|close|finish-location)$/;

const handedIn = (db) =>
	db.selectFrom("operations").where("originalUserId", "is not", null).where("status", "<", 300);

/** Rewrites a JSON column in the rows of these companies. */
async function rewrite(db, table, column, keys, companyIds, change) {
	const rows = db
		.selectFrom(table)
		.select([...keys, column])
		.where("companyId", "in", companyIds);
	for (const row of await rows.execute()) {
		const text = JSON.stringify(JSON.parse(row[column], (_name, value) => change(value)));
		if (text === row[column]) continue;
		const update = db.updateTable(table).set({ [column]: text });
		await keys.reduce((query, key) => query.where(key, "=", row[key]), update).execute();
	}
}

/** Work that a supervisor sent for a colleague was booked in the supervisor's name. */
async function nameTheWorkers(db) {
	const sent = await handedIn(db).select(["companyId", "userId", "originalUserId", "at"]).execute();
	if (sent.length === 0) return;
	const workerOf = handedIn(db)
		.select("originalUserId")
		.whereRef("operations.companyId", "=", "movements.companyId")
		.whereRef("operations.clientOpId", "=", "movements.clientOpId");
	await db
		.updateTable("movements")
		.set((eb) => ({ sentBy: eb.ref("userId"), userId: workerOf }))
		.where((eb) => eb.exists(workerOf))
		.execute();
	for (const { companyId, userId, originalUserId, at } of sent) {
		await db
			.updateTable("orders")
			.set({ operatorId: originalUserId })
			.where("companyId", "=", companyId)
			.where("operatorId", "=", userId)
			.where("statusAt", "=", at)
			.execute();
	}
	const workers = new Map(sent.map((one) => [`${one.userId} ${one.at}`, one.originalUserId]));
	function named(value) {
		if (value?.originalUserId) {
			const { originalUserId, ...entry } = value;
			return { ...entry, userId: originalUserId, sentBy: entry.userId };
		}
		const picker = workers.get(`${value?.userId} ${value?.at}`);
		if (picker) return { ...value, userId: picker, sentBy: value.userId };
		const handler = workers.get(`${value?.storedBy} ${value?.storedAt}`);
		return handler ? { ...value, storedBy: handler, sentBy: value.storedBy } : value;
	}
	const companyIds = [...new Set(sent.map(({ companyId }) => companyId))];
	await rewrite(db, "orderEntries", "entry", ["orderId", "entryId", "rev"], companyIds, named);
	for (const table of ["pickOrders", "receipts"])
		await rewrite(db, table, "lines", ["id"], companyIds, named);
}

/** Refused requests were kept among the operations, a row for each try. */
async function listRefused(db) {
	const refused = db.selectFrom("operations").selectAll().where("refusedRequest", "is not", null);
	for (const row of await refused.execute()) {
		const { method, route, params = {}, body: sent } = JSON.parse(row.refusedRequest);
		if (method !== "POST" || !FLOOR_ROUTE.test(route)) continue;
		const { clientOpId, at: sentAt, ...body } = sent;
		const userId = row.originalUserId ?? row.userId;
		const path = route.replace(/:(\w+)/g, (_, name) => params[name]);
		const identity = JSON.stringify([userId, path, body.id ?? [sentAt ?? clientOpId, body]]);
		const id = createHash("sha256").update(identity).digest("hex").slice(0, 32);
		const retried = await db
			.selectFrom("operations")
			.select("at")
			.where(
				"userId",
				"in",
				db.selectFrom("members").select("id").where("companyId", "=", row.companyId),
			)
			.where("at", "=", row.at)
			.where("status", "<", 300)
			.where((eb) => eb(eb.fn.coalesce("originalUserId", "userId"), "=", userId))
			.executeTakeFirst();
		const { code, message } = JSON.parse(row.result);
		const company = await db
			.selectFrom("companies")
			.select("rev")
			.where("id", "=", row.companyId)
			.executeTakeFirstOrThrow();
		await db
			.insertInto("refusedActions")
			.values({
				id,
				companyId: row.companyId,
				position: row.at + id,
				path,
				body: JSON.stringify(body),
				documentId: params.id ?? null,
				entryId: (body.id ?? clientOpId).toLowerCase(),
				clientOpId,
				userId,
				sentBy: row.originalUserId ? row.userId : null,
				moment: JSON.stringify({ at: row.at, rev: company.rev }),
				refusal: JSON.stringify({ code, message }),
				search: message.toLowerCase(),
				status: retried ? "booked" : CHANGES_NO_BOOKS.test(route) ? "dismissed" : "open",
				rev: company.rev,
			})
			.onConflict((conflict) => conflict.doNothing())
			.execute();
	}
}

export async function up(db) {
	await addColumns(db, "movements", { sentBy: "text", reason: "text", ...MOMENT });
	await addColumns(db, "observations", MOMENT);
	await createTable(db, "refusedActions", {
		id: "text",
		companyId: "text",
		position: "text",
		path: "text",
		body: "text",
		documentId: "text?",
		entryId: "text",
		clientOpId: "text",
		userId: "text",
		sentBy: "text?",
		moment: "text",
		refusal: "text",
		search: "text",
		status: "text",
		discardedAt: "text?",
		settledBy: "text?",
		settledAt: "text?",
		note: "text?",
		rev: "bigint",
	});
	await createIndex(db, "refusedActions", ["companyId", "status", "position"]);
	await createIndex(db, "refusedActions", ["companyId", "rev"]);
	await createIndex(db, "refusedActions", ["entryId"]);

	// Records gain fields, so every device fetches them afresh.
	await db.updateTable("companies").set({ epoch: randomUUID() }).execute();
	await nameTheWorkers(db);
	await listRefused(db);
	await db.schema.dropIndex("operations_by_companyId_at").execute();
	await db.schema.dropIndex("operations_by_userId_at").execute();
	await db.schema.alterTable("operations").dropColumn("refusedRequest").execute();
}
