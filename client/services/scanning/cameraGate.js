// A camera reports a code in every frame. It counts again only after it has left view.

const OUT_OF_VIEW_MS = 900;

/** A scale shows one code at a time, so its last one has left view once another appears. */
const scaleOf = (code) => /^sc:[^;]*/i.exec(code)?.[0];

export function cameraGate() {
	const lastSeen = new Map();
	let pausedAt = null;
	return {
		/** Whether this sighting is a new scan. */
		admits(code, now) {
			const scale = scaleOf(code);
			for (const [seen, at] of lastSeen) {
				const isReplaced = scale && seen !== code && scaleOf(seen) === scale;
				if (isReplaced || now - at > OUT_OF_VIEW_MS) lastSeen.delete(seen);
			}
			const isNew = !lastSeen.has(code);
			lastSeen.set(code, now);
			return isNew;
		},
		/** A camera that was put away has nothing in view. */
		forget: () => lastSeen.clear(),
		/** While the camera restarts on another screen, no code has left view. */
		pause(now) {
			pausedAt ??= now;
		},
		resume(now) {
			if (pausedAt === null) return;
			for (const [code, at] of lastSeen) lastSeen.set(code, at + now - pausedAt);
			pausedAt = null;
		},
	};
}
