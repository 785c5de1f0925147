// A count as GET by id returns it: the plan of its posting, or else what was posted.
import {
	hidesExpected,
	needsApproval,
	needsReview,
	withoutExpected,
} from "../../rules/counts/review.js";
import { isTouched } from "../../rules/counts/tally.js";
import { unsyncedDevices } from "./devices.js";
import { notesOf, savedLines } from "./lines.js";
import { planPosting } from "./plan.js";
import { storedResult } from "./results.js";
import { withUncounted } from "./uncounted.js";

async function resultOf(scope, count, onlyReview) {
	if (count.status === "posted") return storedResult(scope.db, count);
	const saved = (await savedLines(scope, count)).filter(isTouched);
	const { lines, containerMoves } = await planPosting(scope, count, saved);
	return {
		lines: onlyReview ? lines : await withUncounted(scope, count, lines),
		containerMoves,
		needsApproval: lines.some((line) => needsApproval(count, line)),
		unsyncedDevices: await unsyncedDevices(scope, count),
	};
}

export async function withLines(scope, count, query) {
	const onlyReview = query.lines === "review";
	const result = await resultOf(scope, count, onlyReview);
	const isHidden = hidesExpected(count, scope.roles);
	// Hidden first, or the choice of lines would tell which of them differ.
	const lines = isHidden ? result.lines.map(withoutExpected) : result.lines;
	return {
		...count,
		...result,
		lines: onlyReview ? lines.filter(needsReview) : lines,
		notes: await notesOf(scope, count),
		hidesExpected: isHidden,
	};
}
