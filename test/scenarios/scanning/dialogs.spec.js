// Dialogs on top of a screen and of each other.
import { expect, test } from "../../drivers/fixtures.js";
import { takesTouch } from "../../phone/reading.js";
import { openCount } from "../../support/counting.js";

/** Leaves a counter in a line's dialog, with 5 typed and not saved. */
async function inLineDialog({ worker, plant }) {
	await plant.stock(await plant.product({ name: "Bolt" }), 10);
	const count = await openCount(plant);
	const counter = await plant.member("counter");
	await worker.signIn(counter);
	await worker.tapEach("Inventory", RegExp(`^${count.code}`), /^A-01/, /^Bolt/, "5");
	return counter;
}

test(
	"Back closes the dialog in front, and only then the screen",
	{ tag: ["@phone", "@ios"] },
	async ({ worker, plant }) => {
		await inLineDialog({ worker, plant });
		await worker.back();
		await worker.sees("Discard what you entered?");
		await worker.back();
		await worker.seesIn("Quantity: 5", "5");
		await worker.back();
		await worker.tap("Discard");
		await worker.seesControl("Finish location");
		await worker.back();
		await worker.seesControl(/^A-01/);
	},
);

test(
	"what is behind a dialog is out of reach of a finger and a screen reader",
	{ tag: ["@phone", "@ios"] },
	async ({ worker, plant }) => {
		await inLineDialog({ worker, plant });
		await worker.tap("Close");
		await worker.seesControl("Discard");
		const { phone } = worker;
		const isButton = ({ props }) => (props.role ?? props.accessibilityRole) === "button";
		const names = (views) => views.map(({ props }) => props.accessibilityLabel);
		const inReach = ["Close", "Keep it", "Discard"];
		expect(names(phone.controls())).toEqual(inReach);
		expect(names(phone.shown().filter(isButton).filter(takesTouch))).toEqual(inReach);
		expect(names(phone.shown().filter(isButton))).toContain("Finish location");
	},
);

test(
	"a dialog goes with the session that it was opened in",
	{ tag: "@ios" },
	async ({ worker, plant }) => {
		const counter = await inLineDialog({ worker, plant });
		await plant.patch(`/memberships/${counter.userId}`, { active: false });
		await worker.goOffline();
		await worker.goOnline();
		await worker.seesControl("Sign in");
	},
);
