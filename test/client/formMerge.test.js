// Two people's changes to one form.
import assert from "node:assert/strict";
import { test } from "node:test";
import { mergeEdits } from "../../client/services/forms/merge.js";

const LINES = {
	name: "lines",
	label: "Lines",
	type: "lines",
	noun: "line",
	fields: [
		{ name: "productId", label: "Product", type: "ref" },
		{ name: "qty", label: "Quantity", type: "number" },
	],
};

/** A line is written "flour 5", or with an id "flour 5 a". */
function mergeLines(...versions) {
	const lineOf = (text) => {
		const [productId, qty, id] = text.split(" ");
		return { ...(id && { id }), productId, qty };
	};
	const [base, mine, theirs] = versions.map((lines) => ({ lines: lines.map(lineOf) }));
	const { values, clashes } = mergeEdits([LINES], { base, mine, theirs });
	return [values.lines.map(({ productId, qty }) => `${productId} ${qty}`), clashes];
}

test("lines that each added, changed or removed all count", () => {
	assert.deepEqual(
		mergeLines(
			["flour 5", "salt 1", "oil 2"],
			["flour 6", "salt 1", "yeast 3"],
			["flour 5", "oil 2", "sugar 4"],
		),
		[["flour 6", "sugar 4", "yeast 3"], []],
	);
});

test("two new lines of one product stay two in a document", () => {
	assert.deepEqual(mergeLines(["nut 1 a"], ["nut 1 a", "bolt 9"], ["nut 1 a", "bolt 7 b"]), [
		["nut 1", "bolt 7", "bolt 9"],
		[],
	]);
});

test("where both changed a value, mine stands and theirs is told", () => {
	assert.deepEqual(mergeLines(["flour 5"], ["flour 6"], ["flour 7"]), [
		["flour 6"],
		["Quantity (they have 7)"],
	]);
});

test("a line that one changed and the other removed is kept", () => {
	const kept = [["flour 6"], ["Lines (a line that one of you removed is kept)"]];
	assert.deepEqual(mergeLines(["flour 5"], ["flour 6"], []), kept);
	assert.deepEqual(mergeLines(["flour 5"], [], ["flour 6"]), kept);
});

test("a list keeps what either added, and drops what either removed", () => {
	const [base, mine, theirs] = ["ab", "abm", "bt"].map((codes) => ({ codes: [...codes] }));
	const { values } = mergeEdits([{ name: "codes", type: "texts" }], { base, mine, theirs });
	assert.deepEqual(values.codes, ["b", "t", "m"]);
});
