// On iOS, AsyncStorage writes each large value to a file of its own, so a flat battery can leave
// half of a multiSet behind. A working set that is half new would show queued actions twice.
import { oneAtATime } from "../queue/oneAtATime.js";

const JOURNAL = "unfinishedWrite";

/** `storage` with a `multiSet` that is noted whole first, and finished at the next start. */
export function withWholeWrites(storage) {
	const inTurn = oneAtATime();
	let recovered;

	/** On a full disk its keys are dropped, since a cache that is missing is fetched again. */
	async function finish(entries) {
		try {
			await storage.multiSet(entries);
		} catch (error) {
			await storage.multiRemove(entries.map(([key]) => key));
			throw error;
		}
	}

	async function recover() {
		const journal = await storage.getItem(JOURNAL);
		if (journal) await finish(JSON.parse(journal)).finally(forgetJournal);
	}

	const forgetJournal = () => storage.multiRemove([JOURNAL]);

	const afterRecovery = (job) => (input) =>
		inTurn(async () => {
			await (recovered ??= recover().catch(() => {}));
			return job(input);
		});

	return {
		getAllKeys: afterRecovery(() => storage.getAllKeys()),
		multiGet: afterRecovery((keys) => storage.multiGet(keys)),
		multiRemove: afterRecovery((keys) => storage.multiRemove(keys)),
		multiSet: afterRecovery((entries) =>
			storage
				.setItem(JOURNAL, JSON.stringify(entries))
				.then(() => finish(entries))
				.finally(forgetJournal),
		),
	};
}
