// A download that takes many pages. Each is saved as it arrives, so a cut or a restart loses none.
//
// Its plan is `{onTopOf, cursor, parts, seen, rows, doneRows, pageCount}`: the cursor of the snapshot
// that it began with and the one to catch up from at its end, the next page of each part that is
// left, and the latest revision that was read in each of the server's epochs.
import { oneAtATime } from "../queue/oneAtATime.js";

export const rowsIn = (changes) =>
	Object.values(changes).reduce((sum, { length }) => sum + length, 0);

/** `saved` is the `pages` of savedSnapshot.js. */
export async function openDownload(saved, snapshot) {
	const inSaveTurn = oneAtATime();
	const found = await saved.load().catch(() => null);
	let plan = found && found.plan.onTopOf === snapshot.cursor ? found.plan : null;
	let pages = plan ? found.pages : [];
	let hasSavedPages = Boolean(found);

	/** On a full device the download goes on, and only cannot resume. */
	async function add({ whole, changes, containers, readAt }, changesOfPlan) {
		const page = { whole, changes, containers };
		const latest = Math.max(readAt.rev, plan.seen[readAt.epoch] ?? 0);
		const seen = { ...plan.seen, [readAt.epoch]: latest };
		const next = { ...plan, ...changesOfPlan, seen, pageCount: pages.push(page) };
		plan = next;
		hasSavedPages = true;
		await inSaveTurn(async () => {
			if (next.pageCount === 1) await saved.drop();
			await saved.add(page, next);
		}).catch(() => {});
	}

	return {
		isUnderWay: () => Boolean(plan),
		addsToSnapshot: () => Boolean(plan) && !pages[0].whole,
		cursor: () => plan?.cursor,
		nextPage: () => plan?.parts[0],
		progress: () => plan && Math.min(plan.doneRows / plan.rows, 1),
		seen: () =>
			plan
				? Object.entries(plan.seen)
						.map((moment) => moment.join("_"))
						.join(",")
				: undefined,

		/** Takes an answer that has `more`. A second one brings what changed during the first's pages. */
		addAnswer(answer, { cursor: onTopOf }) {
			if (!plan || answer.whole) {
				plan = { onTopOf, seen: {}, rows: 0, doneRows: 0 };
				pages = [];
			}
			return add(answer, {
				cursor: answer.cursor,
				parts: answer.more.map(({ page }) => page),
				rows: answer.more.reduce((sum, { rows }) => sum + rows, plan.doneRows),
			});
		},

		addPage: (page) =>
			add(page, {
				parts: [page.next, ...plan.parts.slice(1)].filter(Boolean),
				doneRows: plan.doneRows + rowsIn(page.changes),
			}),

		/** Ends the download, and gives its pages. */
		takeAll() {
			const all = pages;
			plan = null;
			pages = [];
			return all;
		},

		/** For when the snapshot that came of them is saved. */
		dropUsedPages: () =>
			inSaveTurn(async () => {
				if (plan || !hasSavedPages) return;
				hasSavedPages = false;
				await saved.drop();
			}).catch(() => {}),
	};
}
