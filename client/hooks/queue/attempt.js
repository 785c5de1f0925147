// Runs what a scan or a tap asks for, and tells the worker how it went.
import { parseCode } from "../../../rules/codes";
import { Refusal } from "../../../rules/refusal";
import { deviceRefusals } from "../../../rules/refusals/device";
import { dotted } from "../../../rules/wording";
import { momentText } from "../../services/ui/times";
import { accept, reject, showNotice } from "../../src/stores/noticeStore";
import { currentView, useWorkStore } from "../../src/stores/workStore";

const ASK_SERVER_MS = 2500;

/** Fetches changes, and gives whether they came before the worker's patience ran out. */
function refreshed(sync) {
	return new Promise((resolve) => {
		const timer = setTimeout(resolve, ASK_SERVER_MS, false);
		sync
			.refresh()
			.then(resolve, () => resolve(false))
			.finally(() => clearTimeout(timer));
	});
}

/** Why the server could not be asked about a refusal. */
function whyUnchecked(scanned) {
	const { snapshot, online, downloaded, isTooOld } = useWorkStore.getState();
	if (isTooOld) return "Update the app to get new data";
	if (online && downloaded !== null) return "The plant's data is still downloading";
	if (!snapshot?.fetchedAt) return "Offline, with no data yet";
	const isContainer = scanned && parseCode(scanned).kind === "container";
	return dotted(
		`Offline, with data from ${momentText(snapshot.fetchedAt)}`,
		isContainer && "A new or emptied package needs a connection",
	);
}

/** A job that saves nothing is accepted at once, so that the beep comes before the drawing. */
function run(job) {
	const announce = (result) => accept(typeof result === "string" ? result : null);
	const result = job(currentView());
	return result?.then ? result.then(announce) : announce(result);
}

/** A stale cache must not refuse good work, so such a refusal first asks the server. */
async function runOnFreshData(job, notes) {
	try {
		return await run(job);
	} catch (error) {
		const { sync, online } = useWorkStore.getState();
		if (!error.stale || !sync) throw error;
		if (online) showNotice({ tone: "info", text: "Checking with the server…" });
		const { scanned } = error.facts ?? {};
		// The fetch of changes waits its turn behind this.
		if (online && scanned) sync.findContainers([scanned]);
		if (online && (await refreshed(sync))) return run(job);
		notes.push(whyUnchecked(scanned));
		throw error;
	}
}

/**
 * `job(view)` may run twice, so it reads from `view` and queues its action last. It throws a
 * Refusal to reject, and may give a string to show. Gives whether it was accepted.
 */
export async function attempt(job) {
	const notes = [];
	try {
		await runOnFreshData(job, notes);
		return true;
	} catch (error) {
		if (!(error instanceof Refusal)) console.error(error);
		const { message, details } =
			error instanceof Refusal ? error : deviceRefusals.unexpected(error.message);
		reject(message, dotted(details.detail, ...notes));
		return false;
	}
}
