// A count as GET by id returns it.
import { needsReview } from "../../rules/counts/review.js";
import { notesOf } from "./lines.js";
import { reviewCount, withUncounted } from "./review.js";

/** A posted count's `{lines, containerMoves}`. */
export async function storedResult(db, count) {
	const stored = db.selectFrom("countResults").select("result").where("id", "=", count.id);
	return JSON.parse((await stored.executeTakeFirstOrThrow()).result);
}

async function resultOf(scope, count, onlyReview) {
	if (count.status === "posted") return storedResult(scope.db, count);
	const { judged, containerMoves } = await reviewCount(scope, count);
	return { lines: onlyReview ? judged : await withUncounted(scope, count, judged), containerMoves };
}

export async function withLines(scope, count, query) {
	const onlyReview = query.lines === "review";
	const { lines, containerMoves } = await resultOf(scope, count, onlyReview);
	return {
		...count,
		lines: onlyReview ? lines.filter(needsReview) : lines,
		containerMoves,
		notes: await notesOf(scope, count),
	};
}
