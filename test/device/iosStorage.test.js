// The queue and the working set on an iPhone whose disk is full, or whose battery runs out.
import assert from "node:assert/strict";
import { test } from "node:test";
import { withWholeWrites } from "../../client/services/device/wholeWrites.js";
import { savedQueue } from "../../client/services/queue/savedQueue.js";
import { iosDisk, iosStorage } from "../support/iosStorage.js";

const NOTES = { short: "", long: "x".repeat(2000) };
const action = (key, fields) => ({ key, position: key.charCodeAt(0), ...fields });

/** Fails to save `refused`, and gives what the queue holds: now, and after a save and a restart. */
async function afterFailedSave(before, refused, writesLeft = 0) {
	const disk = iosDisk();
	const setUp = savedQueue(iosStorage(disk), "owner");
	for (const saved of before) await setUp.save(saved);
	const queue = savedQueue(iosStorage(disk), "owner");
	await queue.load();
	disk.writesLeft = writesLeft;
	await assert.rejects(queue.save(refused), /No space/);
	const now = await queue.load();
	disk.writesLeft = Infinity;
	await queue.save(action("z"));
	const restarted = await savedQueue(iosStorage(disk), "owner").load();
	return [now, restarted.slice(0, -1)];
}

test("an action that was not saved is not queued later", async () => {
	for (const [note, writesLeft] of [
		[NOTES.short, 0],
		[NOTES.long, 0],
		[NOTES.long, 1],
	]) {
		assert.deepEqual(await afterFailedSave([], action("a", { note }), writesLeft), [[], []]);
	}
});

test("a change that was not saved leaves the action as it was", async () => {
	for (const was of Object.values(NOTES)) {
		for (const note of Object.values(NOTES)) {
			const before = [action("a", { clientOpId: "first", note: was })];
			const retried = action("a", { clientOpId: "second", note });
			assert.deepEqual(await afterFailedSave(before, retried), [before, before]);
		}
	}
});

const KEYS = ["orders", "stock", "facts"];
const entriesOf = (version) => KEYS.map((key) => [key, version.repeat(2000)]);

/** The versions that a restart finds after a write that was cut off at each point in turn. */
async function versionsAfterCuts(options) {
	const outcomes = [];
	for (let writesLeft = 0; writesLeft <= 6; writesLeft++) {
		const disk = iosDisk();
		await withWholeWrites(iosStorage(disk)).multiSet(entriesOf("1"));
		disk.writesLeft = writesLeft;
		await Promise.allSettled([withWholeWrites(iosStorage(disk, options)).multiSet(entriesOf("2"))]);
		disk.writesLeft = Infinity;
		const found = await withWholeWrites(iosStorage(disk)).multiGet(KEYS);
		outcomes.push(found.map(([, text]) => text?.[0] ?? "-").join(""));
	}
	return [...new Set(outcomes)];
}

test("an app that is killed while it saves the working set finds the old one or the new one", async () => {
	assert.deepEqual(await versionsAfterCuts({ dies: true }), ["111", "222"]);
});

test("a disk that fills up meanwhile never leaves a working set that is half new", async () => {
	assert.deepEqual(await versionsAfterCuts(), ["111", "---", "222"]);
});
