// Counts and their lines, as actions load and save them.
import { momentIn } from "../../rules/counts/entry.js";
import { hidesExpected, withoutExpected } from "../../rules/counts/review.js";
import { isCountOpen } from "../../rules/counts/scope.js";
import { lastEntry } from "../../rules/counts/tally.js";
import { generalRefusals } from "../../rules/refusals/general.js";
import { insertAll, selectIn } from "../db/batches.js";
import { answerOf, loaderOf } from "../records/facts.js";
import { requireRecord } from "../records/store.js";
import { counts, openCounts, startCount, updateCount } from "./counts.js";
import { noteWorkOn } from "./devices.js";
import { loadLessons, saveLessons } from "./lessons.js";
import { savedLines, saveTallies } from "./lines.js";
import { bookLateEntries, repostContainers } from "./reposting.js";
import { loadWhereabouts } from "./whereabouts.js";

/** An action is about one count, which `counts` has loaded if it is the company's. */
const inCount = (load) => async (scope, keys, loaded) => {
	const count = (await loaded).counts.get(keys[0].countId);
	return count ? load(scope, count, keys) : {};
};

const linesBy = (column) =>
	inCount(async (scope, count, keys) => ({
		countLines: await savedLines(
			scope,
			count,
			column,
			keys.map((key) => key[column]),
		),
	}));

const rowsWithIds = ({ db }, table, countId, items) =>
	selectIn(
		db.selectFrom(table).selectAll().where("countId", "=", countId),
		"id",
		items.map(({ id }) => id),
	);

export const countLoaders = {
	counts: loaderOf(counts),

	/** A count that was opened while the device was offline must not undo its work. */
	openCountsSeen: async (scope) => ({ counts: await openCounts(scope, scope.moment?.seenRev) }),

	countNotes: inCount(async (scope, count, keys) => ({
		countNotes: await rowsWithIds(scope, "countNotes", count.id, keys),
	})),
	countLessons: loadLessons,
	countLines: linesBy("id"),
	countLinesOfProducts: linesBy("productId"),

	/** By `{countId, id}`: entries, with the lines that they were made on. */
	countEntries: inCount(async (scope, count, keys) => {
		const countEntries = await rowsWithIds(scope, "countEntries", count.id, keys);
		const lineIds = countEntries.map(({ lineId }) => lineId);
		return { countEntries, countLines: await savedLines(scope, count, "id", lineIds) };
	}),

	/** By `{countId, containerId}`: with the `trail` of locations that it had had, the last first. */
	containerTrails: inCount(async (write, count, keys) => {
		const { records, trailOf } = await loadWhereabouts(
			write,
			keys.map((key) => key.containerId),
		);
		const withTrail = (one) => ({ ...one, trail: trailOf(one.id, momentIn(count, write.moment)) });
		return { containers: [...records.values()].map(withTrail) };
	}),
};

const rowsOf = (pairs) => pairs.map(([, row]) => row);

async function insertNew(write, table, rows) {
	const taken = await rowsWithIds(write, table, rows[0].countId, rows);
	if (taken.length > 0) throw generalRefusals.idTaken();
	await insertAll(
		write.db,
		table,
		rows.map((row) => ({ ...row, companyId: write.companyId })),
	);
	write.topics.add("counts");
}

/** The containers that a counter has just seen, by the last entries of these lines. */
function containersSeen(lines) {
	return lines.flatMap((line) => {
		const { qtyBase, carrierId } = lastEntry(line) ?? {};
		return carrierId ?? (qtyBase > 0 && line.containerId ? line.containerId : []);
	});
}

async function lineAsShown(scope, line) {
	const count = await requireRecord(scope, counts, line.countId);
	return hidesExpected(count, scope.roles) ? withoutExpected(line) : line;
}

export const countTables = {
	counts: {
		...answerOf(counts),
		async save(write, [[before, count]]) {
			const finishedLocationIds = JSON.stringify(count.finishedLocationIds);
			if (before) await updateCount(write, count, { finishedLocationIds });
			else await startCount(write, count);
			write.topics.add("counts");
		},
	},
	countLessons: { save: (write, pairs) => saveLessons(write, rowsOf(pairs)) },
	countEntries: { save: (write, pairs) => insertNew(write, "countEntries", rowsOf(pairs)) },
	countNotes: {
		save: (write, pairs) =>
			insertNew(
				write,
				"countNotes",
				rowsOf(pairs).map((note) => ({ ...note, rev: write.rev })),
			),
	},
	countLines: {
		async save(write, pairs) {
			const lines = rowsOf(pairs);
			write.topics.add("counts");
			if (!write.approved) await noteWorkOn(write, [lines[0].countId]);
			return saveTallies(write, lines);
		},
		async book(write, pairs, facts) {
			const count = facts.counts.get(pairs[0][1].countId);
			const late = isCountOpen(count) ? [] : await bookLateEntries(write, count, pairs);
			return [...late, ...(await repostContainers(write, containersSeen(rowsOf(pairs))))];
		},
		answer: lineAsShown,
		keep: ({ countId, id }) => ({ countId, id }),
		async reread(scope, { countId, id }) {
			const [line] = await savedLines(scope, { id: countId }, "id", [id]);
			return lineAsShown(scope, line);
		},
	},
};
