// Starts and ends a user's work on this device.
import { device } from "../services/device";
import { watchConnection } from "../services/device/connection";
import { watchOtherTabs } from "../services/device/otherTabs";
import { listenForHints } from "../services/server/hints";
import { createHttp } from "../services/server/http";
import { oneAtATime } from "../services/queue/oneAtATime";
import { queryClient } from "../services/server/queryClient";
import { ownerOf } from "../services/server/queryKeys";
import { sendAfterSignOut } from "../services/queue/afterSignOut";
import { openQueue } from "../services/queue/queue";
import { startSync } from "../services/queue/sync";
import { plural } from "../../rules/text";
import { useAccountStore } from "./stores/accountStore";
import { useDraftStore } from "./stores/draftStore";
import { reject, showNotice } from "./stores/noticeStore";
import { usePrefsStore } from "./stores/prefsStore";
import { setCameraOpen } from "./stores/scanStore";
import { NO_WORK, useWorkStore } from "./stores/workStore";

const inTurn = oneAtATime();
const departures = new Map();
let stopWork = null;

export const SEE_UNSYNCED = "Open the unsynced list to deal with it";

function tellNews({ label, lastError, skipped }) {
	reject(
		skipped ? `${label}: ${plural(skipped.length, "item")} skipped` : `${label}: ${lastError}`,
		SEE_UNSYNCED,
	);
}

async function startWork(session) {
	let current = true;
	const set = (changes) => current && useWorkStore.setState(changes);
	const http = createHttp({ ...session, onUnauthorized: () => current && expire(session) });
	const queue = await openQueue(session, device, set);
	const sync = startSync({
		queue,
		http,
		device,
		onConnection: set,
		onProgress: (downloaded) => set({ downloaded }),
		onNews: tellNews,
		hasHints: () => useWorkStore.getState().live,
	});
	const hints = listenForHints(session, {
		onHint: sync.catchUp,
		onLive(live) {
			set({ live });
			sync.wake();
		},
	});
	const stopWatching = watchConnection(sync.wake);
	set({ sync, http, hints });
	sync.wake();

	stopWork = () => {
		current = false;
		stopWork = null;
		stopWatching();
		hints.close();
		queryClient.removeQueries({ queryKey: [ownerOf(session)] });
		return sync.stop();
	};
}

/** Gives the end of the last request, which may take a while. */
function clearScreens() {
	const stopped = stopWork?.();
	useWorkStore.setState(NO_WORK);
	setCameraOpen(false);
	showNotice(null);
	return stopped;
}

function leave(departed) {
	useAccountStore.setState((account) => ({
		session: null,
		departed: [...account.departed, ...departed],
	}));
	return clearScreens();
}

/** Another tab of a browser may have changed who is signed in, and this one then does as it did. */
async function followSavedAccount() {
	const { session: before } = useAccountStore.getState();
	await useAccountStore.persist.rehydrate();
	const { session } = useAccountStore.getState();
	if (session?.token === before?.token) return;
	clearScreens();
	if (session) await startWork(session);
}

/** After a 401 the queue stays on the device, and waits for its user. */
const expire = (session) =>
	inTurn(async () => {
		await followSavedAccount();
		if (useAccountStore.getState().session?.token !== session.token) return;
		leave([]);
		showNotice({ tone: "bad", text: "You were signed out. Sign in again to send what is waiting" });
	});

watchOtherTabs("account", () => inTurn(followSavedAccount));

function depart(session, after) {
	function onGone() {
		departures.delete(session.token);
		useAccountStore.setState(({ departed }) => ({
			departed: departed.filter(({ token }) => token !== session.token),
		}));
	}
	departures.set(session.token, sendAfterSignOut({ session, device, after, onGone }));
}

/** Loads what the device remembers, and carries on where it stopped. */
export const resume = () =>
	inTurn(async () => {
		await Promise.all(
			[useAccountStore, usePrefsStore, useDraftStore].map((store) => store.persist.rehydrate()),
		);
		const { session, departed } = useAccountStore.getState();
		for (const gone of departed) if (!departures.has(gone.token)) depart(gone);
		if (session && !stopWork) await startWork(session);
	});

export const beginSession = (session) =>
	inTurn(async () => {
		if (stopWork) signOut();
		for (const gone of useAccountStore.getState().departed) {
			if (ownerOf(gone) === ownerOf(session)) departures.get(gone.token)();
		}
		await startWork(session);
		const { address, company } = session;
		useAccountStore.setState({
			session,
			address,
			serverName: company.serverName,
			companyName: company.name,
		});
		showNotice(null);
	});

export function signOut() {
	const { session } = useAccountStore.getState();
	depart(session, leave([session]));
}

/** Stops all background work, as closing the app does. */
export const suspend = () => inTurn(() => stopWork?.());
