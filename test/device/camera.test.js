// Which of a camera's sightings become scans.
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { cameraGate } from "../../client/services/scanning/cameraGate.js";
import { isInTarget } from "../../client/services/scanning/cameraTarget.js";

const square = (x, y, side = 80) => ({
	left: x - side / 2,
	right: x + side / 2,
	top: y - side / 2,
	bottom: y + side / 2,
});

/** Each frame is `[code, milliseconds since the frame before, x]`. */
function scansOf(frames) {
	const gate = cameraGate();
	let at = 0;
	return frames
		.filter(([code, pause, x = 0]) => gate.admits({ code, box: square(x, 0), at: (at += pause) }))
		.map(([code]) => code);
}

test("only a code in the target is aimed at", () => {
	const target = { width: 336, height: 224 };
	for (const box of [square(0, 0), square(-128, 72), square(20, 20, 300)]) {
		assert.ok(isInTarget(box, target), JSON.stringify(box));
	}
	for (const box of [square(0, -200), square(0, 110), square(160, 0), square(0, 200, 300)]) {
		assert.ok(!isInTarget(box, target), JSON.stringify(box));
	}
});

test("no pause counts a label twice, alone or taking turns with its neighbour", () => {
	const frame = fc.tuple(fc.constantFrom("A", "B"), fc.nat(3_600_000), fc.nat(15));
	const property = fc.property(fc.array(frame), (frames) => {
		const placed = frames.map(([code, pause, shake]) => [
			code,
			pause,
			shake + (code === "A" ? -60 : 60),
		]);
		assert.deepEqual(scansOf(placed), [...new Set(frames.map(([code]) => code))]);
	});
	fc.assert(property, { seed: 7, numRuns: 300 });
});

test("a bin is scanned again after the scale, but not when the hand shakes across the two", () => {
	const turns = (pause) => ["BIN", "SC:S1;W:2;U:kg", "BIN"].map((code) => [code, pause]);
	assert.equal(scansOf(turns(2000)).length, 3);
	assert.equal(scansOf(turns(200)).length, 2);
});

test("a scale that is bumped and settles again ends on its settled weight", () => {
	const settled = "SC:S1;W:25;U:kg";
	const bumped = "SC:S1;W:26.4;U:kg";
	const other = "SC:S2;W:3;U:kg";
	const frames = [settled, other, bumped, other, settled, settled].map((code) => [code, 100]);
	assert.deepEqual(scansOf(frames), [settled, other, bumped, settled]);
});
