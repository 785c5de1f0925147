// How what counters have taught the catalogue is stored. rules/counts/lessons.js says what it is.
import { selectIn, upsertAll } from "../db/batches.js";

export const toLesson = (row) => JSON.parse(row.lesson);

export async function loadLessons({ db, companyId }, ids) {
	const own = db.selectFrom("countLessons").select("lesson").where("companyId", "=", companyId);
	return { countLessons: (await selectIn(own, "id", ids)).map(toLesson) };
}

export async function saveLessons({ db, companyId, rev, topics }, lessons) {
	const rowOf = (lesson) => ({ companyId, id: lesson.id, rev, lesson: JSON.stringify(lesson) });
	await upsertAll(db, "countLessons", lessons.map(rowOf), ["rev", "lesson"], ["companyId", "id"]);
	topics.add("counts");
}
