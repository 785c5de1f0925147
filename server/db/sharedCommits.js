// A company's writes run one at a time. Those that wait together share one commit to disk.
import { setImmediate as nextTurn } from "node:timers/promises";
import { CompiledQuery } from "kysely";

import { generalRefusals } from "../../rules/refusals/general.js";
import { CLOCK_JUMP_MS } from "../../rules/stock/moments.js";
import { isoTime } from "../../rules/time.js";
import { inQuickTransaction } from "./postgres.js";
import { prepared } from "./prepared.js";

// PostgreSQL slows down beyond 64 savepoints in one transaction.
const MOST_A_COMMIT = 32;

/** A clock that was wrong and is right again shows only in this: at some point it went back. */
const raiseRevision = prepared((db, [id, step, now, ahead]) =>
	db
		.updateTable("companies")
		.set((eb) => ({
			rev: eb("rev", "+", step),
			lastWriteAt: now,
			clockSetBackRev: eb
				.case()
				.when("lastWriteAt", ">", ahead)
				.then(eb("rev", "+", eb.lit(1)))
				.else(eb.ref("clockSetBackRev"))
				.end(),
		}))
		.where("id", "=", id)
		.returning(["rev", "clockSetBackRev"]),
);

/** Takes `count` revisions. That also locks the company for other processes. */
async function takeRevisions(db, companyId, count) {
	const ahead = isoTime(Date.now() + CLOCK_JUMP_MS);
	const [company] = await raiseRevision(db, [companyId, count, isoTime(), ahead]);
	if (!company) throw generalRefusals.notSignedIn();
	return { firstRev: company.rev - count + 1, clockSetBackRev: company.clockSetBackRev ?? 0 };
}

/** Gives, for each write, the function that tells its caller how it went. */
async function runTogether(db, companyId, writes) {
	const { firstRev, clockSetBackRev } = await takeRevisions(db, companyId, writes.length);
	let taken = 0;
	const nextRev = () => firstRev + taken++;
	const endings = [];
	for (const [index, { work, resolve, reject }] of writes.entries()) {
		// A write's last statement can fail during the next one. That has no savepoint then, and all fail.
		const savepoint = `savepoint write_${index}`;
		if (writes.length > 1) await db.executeQuery(CompiledQuery.raw(savepoint));
		try {
			const result = await work(db, nextRev, clockSetBackRev);
			endings.push(() => resolve(result));
		} catch (error) {
			if (writes.length === 1) throw error;
			await db.executeQuery(CompiledQuery.raw(`rollback to ${savepoint}`));
			endings.push(() => reject(error));
		}
	}
	if (taken > writes.length) await takeRevisions(db, companyId, taken - writes.length);
	return endings;
}

/** Runs `work()` inside a transaction. If it throws, its changes alone are undone. */
export async function allOrNothing(db, work) {
	await db.executeQuery(CompiledQuery.raw("savepoint one_part"));
	try {
		return await work();
	} catch (error) {
		await db.executeQuery(CompiledQuery.raw("rollback to savepoint one_part"));
		throw error;
	} finally {
		await db.executeQuery(CompiledQuery.raw("release savepoint one_part"));
	}
}

/** Lets the requests that have already reached the server join the queue. */
async function arrivalsIn(queue) {
	let seen;
	do {
		seen = queue.length;
		await nextTurn();
	} while (queue.length > seen && queue.length < MOST_A_COMMIT);
}

/**
 * Gives `commit(companyId, work)`, which runs `work(db, nextRev)` in a transaction and gives its
 * result once that is on disk. `nextRev()` takes a revision to stamp changed rows with. Work that
 * throws leaves nothing, and does not fail the work beside it, which may run again for that.
 */
export function sharedCommits(database) {
	const waiting = new Map();

	async function commitTogether(companyId, writes) {
		try {
			const endings = await inQuickTransaction(database, (db) =>
				runTogether(db, companyId, writes),
			);
			for (const end of endings) end();
		} catch (error) {
			// Nobody knows whose failure it was, so each is tried alone.
			if (writes.length === 1) writes[0].reject(error);
			else for (const write of writes) await commitTogether(companyId, [write]);
		}
	}

	async function drain(companyId, queue) {
		while (queue.length > 0) {
			await arrivalsIn(queue);
			await commitTogether(companyId, queue.splice(0, MOST_A_COMMIT));
		}
		waiting.delete(companyId);
	}

	return (companyId, work) =>
		new Promise((resolve, reject) => {
			const write = { work, resolve, reject };
			if (waiting.has(companyId)) return void waiting.get(companyId).push(write);
			waiting.set(companyId, [write]);
			drain(companyId, waiting.get(companyId));
		});
}
