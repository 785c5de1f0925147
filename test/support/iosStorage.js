// AsyncStorage as its iOS source behaves (RNCAsyncStorage.mm). Short values live in a manifest that
// changes in memory first and is then written whole. Long ones have a file each, and a cache.

const LONGEST_INLINE = 1024;

/** A phone's disk, on which only `writesLeft` more writes succeed. */
export const iosDisk = () => ({ manifest: new Map(), files: new Map(), writesLeft: Infinity });

/** The storage of one run of the app. With `dies`, the app is killed in place of a failed write. */
export function iosStorage(disk, { dies } = {}) {
	const manifest = new Map(disk.manifest);
	const cache = new Map();
	let isDead = false;

	/** `changes(write)` gives whether the manifest changed, and `write(job)` whether it succeeded. */
	async function call(changes) {
		if (isDead) throw new Error("Killed");
		let failed = false;
		function write(job) {
			failed = disk.writesLeft-- <= 0;
			isDead = dies && failed;
			if (isDead) throw new Error("Killed");
			if (!failed) job();
			return !failed;
		}
		if (changes(write)) write(() => (disk.manifest = new Map(manifest)));
		if (failed) throw new Error("No space left on device");
	}

	function dropFile(key) {
		if (manifest.get(key) !== null) return;
		disk.files.delete(key);
		cache.delete(key);
	}

	function setEntry([key, value], write) {
		if (value.length <= LONGEST_INLINE) {
			dropFile(key);
			manifest.set(key, value);
			return true;
		}
		cache.set(key, value);
		if (!write(() => disk.files.set(key, value)) || manifest.get(key) === null) return false;
		manifest.set(key, null);
		return true;
	}

	const read = (key) =>
		manifest.has(key) ? (manifest.get(key) ?? cache.get(key) ?? disk.files.get(key) ?? null) : null;
	const multiSet = (entries) =>
		call((write) => entries.map((entry) => setEntry(entry, write)).includes(true));

	return {
		getAllKeys: async () => [...manifest.keys()],
		getItem: async (key) => read(key),
		multiGet: async (keys) => keys.map((key) => [key, read(key)]),
		multiSet,
		setItem: (key, value) => multiSet([[key, value]]),
		multiRemove: (keys) =>
			call(() => {
				keys.forEach(dropFile);
				return keys.map((key) => manifest.delete(key)).includes(true);
			}),
	};
}
