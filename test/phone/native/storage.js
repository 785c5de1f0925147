// AsyncStorage's native side, on a disk that outlives the app and can be full.

/** iOS keeps values up to this length in one file, whose content it also holds in memory. */
const IOS_INLINE_LENGTH = 1024;
const DISK_FULL = { message: "database or disk is full" };

/** One transaction a call. */
function androidStore(device) {
	const disk = device.storage;
	return {
		values: disk,
		set(pairs) {
			if (device.diskIsFull) return DISK_FULL;
			for (const [key, value] of pairs) disk.set(key, value);
		},
		remove: (keys) => keys.forEach((key) => disk.delete(key)),
	};
}

/** A short value whose write failed stays in memory, and reaches the disk with the next write. */
function iosStore(device) {
	const memory = new Map(device.storage);
	function flush() {
		if (device.diskIsFull) return [DISK_FULL];
		device.storage.clear();
		for (const [key, value] of memory) device.storage.set(key, value);
	}
	return {
		values: memory,
		set(pairs) {
			for (const [key, value] of pairs) {
				if (!device.diskIsFull || value.length <= IOS_INLINE_LENGTH) memory.set(key, value);
			}
			return flush();
		},
		remove(keys) {
			for (const key of keys) memory.delete(key);
			return flush();
		},
	};
}

/** It works on another thread, so a write that has not run yet dies with the process. */
export function asyncStorage(app, device) {
	const { values, set, remove } = (device.platform === "ios" ? iosStore : androidStore)(device);
	const read = (keys) => keys.map((key) => [key, values.get(key) ?? null]);
	return {
		getAllKeys: (done) => app.later(() => done(null, [...values.keys()])),
		multiGet: (keys, done) => app.later(() => done(null, read(keys))),
		multiSet: (pairs, done) => app.later(() => done(set(pairs))),
		multiRemove: (keys, done) => app.later(() => done(remove(keys))),
	};
}
