// A PostgreSQL transaction in few round trips, since a company's writes wait for each other.
//
// Reads that start together travel together. A statement that gives no rows is not waited for:
// it travels with the next one that does, which then fails in its place.
import { Kysely, PostgresDialect } from "kysely";

/** An import waits now and then, or all of its rows would pile up in memory. */
const MOST_UNANSWERED = 10;

const givesNoRows = (text) =>
	/^(begin|savepoint|insert|update|delete)\b/.test(text) && !text.includes(" returning ");

/** Gives `{query, release}`, which is what Kysely asks of a connection. */
function pipelineOn(client) {
	const { stream } = client.connection;
	const unanswered = [];
	let hasEnded = false;

	async function query(text, values) {
		if (hasEnded) throw new Error("The transaction has ended");
		hasEnded = text === "commit" || text === "rollback";
		// What is rolled back no longer matters, and neither does its failure.
		if (text.startsWith("rollback")) unanswered.length = 0;
		if (!stream.writableCorked) {
			stream.cork();
			process.nextTick(() => stream.uncork());
		}
		const answer = client.query(text, values);
		answer.catch(() => {});
		unanswered.push(answer);
		if (givesNoRows(text) && unanswered.length < MOST_UNANSWERED) return { rows: [] };
		for (const earlier of unanswered.splice(0)) await earlier;
		return answer;
	}

	return { query, release() {} };
}

/** Runs `work(db)` in a transaction on one of the connections of `pool`. */
export async function inPipeline(pool, work) {
	const client = await pool.connect();
	const pipeline = pipelineOn(client);
	const dialect = new PostgresDialect({ pool: { connect: async () => pipeline } });
	let failure;
	try {
		await pipeline.query("begin");
		const result = await work(new Kysely({ dialect }));
		// After a failure that nobody heard, PostgreSQL answers a commit by rolling back.
		const { command } = await pipeline.query("commit");
		if (command !== "COMMIT") throw new Error("PostgreSQL rolled the transaction back");
		return result;
	} catch (error) {
		// A connection that may still be in its transaction is closed, not used again.
		failure = await pipeline.query("rollback").then(
			() => undefined,
			(cause) => cause,
		);
		throw error;
	} finally {
		client.release(failure);
	}
}
