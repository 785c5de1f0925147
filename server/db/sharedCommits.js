// A company's writes run one at a time. Those that wait together share one commit to disk.
import { setImmediate as nextTurn } from "node:timers/promises";
import { CompiledQuery } from "kysely";
import { Refusal } from "../../rules/refusal.js";
import { generalRefusals } from "../../rules/refusals/general.js";
import { CLOCK_JUMP_MS } from "../../rules/stock/moments.js";
import { isoTime } from "../../rules/time.js";
import { inQuickTransaction } from "./postgres.js";
import { prepared } from "./prepared.js";

// PostgreSQL slows down beyond 64 savepoints in one transaction.
const MOST_A_COMMIT = 32;
const SAVEPOINT = CompiledQuery.raw("savepoint one_write");
const RELEASE = CompiledQuery.raw("release savepoint one_write");
const UNDO = CompiledQuery.raw("rollback to savepoint one_write");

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
	for (const { work, resolve, reject } of writes) {
		if (writes.length > 1) await db.executeQuery(SAVEPOINT);
		try {
			const result = await work(db, nextRev, clockSetBackRev);
			// A statement of this write that has failed must not be blamed on the next.
			if (writes.length > 1) await db.executeQuery(RELEASE);
			endings.push(() => resolve(result));
		} catch (error) {
			if (writes.length === 1) throw error;
			// Without the savepoint all of the writes fail, and one's refusal is not the others' answer.
			await db
				.executeQuery(UNDO)
				.catch((cause) => Promise.reject(error instanceof Refusal ? cause : error));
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
 * throws leaves nothing, and does not fail the work beside it.
 */
export function sharedCommits(database) {
	const waiting = new Map();

	async function drain(companyId, queue) {
		while (queue.length > 0) {
			await arrivalsIn(queue);
			const writes = queue.splice(0, MOST_A_COMMIT);
			try {
				const endings = await inQuickTransaction(database, (db) =>
					runTogether(db, companyId, writes),
				);
				for (const end of endings) end();
			} catch (error) {
				for (const { reject } of writes) reject(error);
			}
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
