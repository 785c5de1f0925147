// A camera reports a code in every frame, and reports nothing of a frame without one. So a label
// that was taken away looks just like a refocus, a stall or a spell in the background, and no pause
// makes a code new again. Only another code in its place does, or the worker's tap on Scan again.
import { overlap } from "./cameraTarget.js";

/** Android reports one code a frame, so two neighbours take turns while a hand shakes. */
const LEAST_ABSENCE_MS = 900;

/** A scale shows one code at a time, so its last one is gone once another appears. */
const scaleOf = (code) => /^sc:[^;]*/i.exec(code)?.[0];

function replaces(sighting, earlier) {
	const scale = scaleOf(sighting.code);
	if (scale && scale === scaleOf(earlier.code)) return true;
	return sighting.at - earlier.at > LEAST_ABSENCE_MS && overlap(sighting.box, earlier.box);
}

export function cameraGate() {
	const taken = new Map();
	return {
		/** Whether a sighting in the target, `{code, box, at}`, is a new scan. */
		admits(sighting) {
			const isNew = !taken.has(sighting.code);
			for (const earlier of taken.values()) {
				if (replaces(sighting, earlier)) taken.delete(earlier.code);
			}
			taken.set(sighting.code, sighting);
			return isNew;
		},
		/** A camera that was put away has nothing in view. */
		forget: () => taken.clear(),
	};
}
