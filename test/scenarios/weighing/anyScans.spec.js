// Good and refused scans in any order: Confirm books the source, reading and tare that are on screen,
// and never one that a refused scan was meant to replace.
import { expect, test } from "../../drivers/fixtures.js";
import { nameOf } from "../../phone/reading.js";
import { seeded } from "../../support/seeded.js";
import { inBins, openBlend, scale, usesOf } from "./steps.js";

const STEPS = 150;
const GTIN = "09506000134352";
const LOTS = ["O1", "O2", "S1"];
const REFUSED_SOURCES = [
	"BIN-OLD",
	"BIN-SAND",
	"EMPTY",
	"NO-SUCH-CODE",
	`(01)${GTIN}(17)200101(10)O1`,
];
const REFUSED_READINGS = [scale("1,5"), scale(0), scale(3, "lb"), "SC:S1;W:4"];
const REFUSED_TARES = ["BIN-O1", "NO-SUCH-CODE", ...REFUSED_READINGS];

/** Oats stay under their target, and sugar soon goes over, so that the question is met too. */
async function stockUp({ worker, plant }) {
	const good = [1e5, "2999-01-01"];
	const lots = { O1: good, O2: good, OLD: [100, "2020-01-01"] };
	const oats = await inBins(plant, "Oats", lots, { barcodes: [GTIN] });
	const sugar = await inBins(plant, "Sugar", { S1: good });
	await inBins(plant, "Sand", { SAND: 100 });
	await plant.container({ code: "EMPTY", tareKg: 9 });
	return openBlend({ worker, plant }, [
		[oats, 1e5],
		[sugar, 30],
	]);
}

function screenOf(phone) {
	const control = (pattern) => phone.controls().findLast((view) => pattern.test(nameOf(view)));
	const name = (pattern) => control(pattern) && nameOf(control(pattern));
	const kgOf = (pattern) => parseFloat(name(pattern)?.split(": ")[1]);
	const confirm = control(/^Confirm$/);
	return {
		canConfirm: Boolean(confirm) && !confirm.props.accessibilityState?.disabled,
		tareButton: name(/^(Tare|After):/),
		bookButton: name(/^Book/),
		isDrum: Boolean(control(/^After:/)),
		shown: {
			lot: phone
				.texts()
				.map((text) => /^Lot (\w+) · /.exec(text)?.[1])
				.find(Boolean),
			grossKg: kgOf(/^(Gross|Before):/),
			tareKg: kgOf(/^(Tare|After):/) || 0,
		},
	};
}

/** A tub gets heavier from one reading to the next, and a drum lighter. No weight comes twice. */
for (const [seed, vessel, firstKg, stepKg] of [
	[1, "A vessel for each", 10, 1],
	[2, "Add to the same vessel", 10, 1],
	[3, "Take from the vessel", 500, -1],
]) {
	test(
		`Confirm books what is on screen: ${vessel}`,
		{ tag: "@phone" },
		async ({ worker, plant }) => {
			test.slow();
			const order = await stockUp({ worker, plant });
			await worker.goOffline();
			const { phone } = worker;
			const random = seeded(seed);
			const booked = [];
			const vesselsBooked = new Set();
			// The last good source and reading that no refusal has followed.
			let lot = null;
			let readingKg = null;
			let lastKg = firstKg;
			// A drum's first reading outlasts a refused second one, but not a refused source.
			let sinceSource = [];
			const look = async () => (await phone.settle(), screenOf(phone));
			function newKg() {
				readingKg = lastKg += stepKg;
				sinceSource.push(readingKg);
				return readingKg;
			}

			async function bookIfAsked({ shown, isDrum }, bookButton) {
				if (bookButton && random.chance(0.5)) return;
				if (bookButton) await worker.tap(bookButton);
				// A label states its net weight, with no second reading.
				const isTaken = isDrum && shown.tareKg > 0;
				expect([shown.lot, isTaken ? shown.tareKg : shown.grossKg]).toEqual([lot, readingKg]);
				expect(sinceSource).toContain(shown.grossKg);
				booked.push(shown);
				if (isTaken) vesselsBooked.add("Take from the vessel");
				else if (shown.tareKg === booked.at(-2)?.grossKg)
					vesselsBooked.add("Add to the same vessel");
				else vesselsBooked.add("A vessel for each");
				readingKg = null;
				await worker.seesNoControl(RegExp(`^(Gross|Before): ${shown.grossKg} kg`));
			}

			async function refuse(code) {
				readingKg = null;
				if (!REFUSED_READINGS.includes(code)) [lot, sinceSource] = [null, []];
				await worker.scan(code);
				await worker.seesError("");
			}

			async function askingTare(step) {
				const { tareButton, isDrum } = await look();
				if (!tareButton) return;
				await worker.tap(tareButton);
				await step(isDrum);
			}

			const steps = {
				async source() {
					await worker.scan(`BIN-${(lot = random.pick(LOTS))}`);
					if ((await look()).tareButton) await worker.choose("Vessel", vessel);
				},
				reading: () => worker.scan(scale(newKg())),
				label: () =>
					worker.scan(`(01)${GTIN}(3100)${String(newKg()).padStart(6, "0")}(10)${(lot = "O2")}`),
				refusedSource: () => refuse(random.pick(REFUSED_SOURCES)),
				refusedReading: () => refuse(random.pick(REFUSED_READINGS)),
				tare: () =>
					askingTare((isDrum) => worker.scan(scale(isDrum ? newKg() : random.between(1, 9)))),
				refusedTare: () =>
					askingTare(async () => {
						await refuse(random.pick(REFUSED_TARES));
						await worker.tap("Close");
					}),
				async confirm() {
					const screen = await look();
					if (!screen.canConfirm) return;
					await worker.tap("Confirm");
					await bookIfAsked(screen, (await look()).bookButton);
				},
			};
			const often = ["source", "reading", "reading", "confirm", "confirm"];
			const names = [...Object.keys(steps), ...often, ...often];
			for (let step = 0; step < STEPS; step++) await steps[random.pick(names)]();

			await worker.goOnline();
			expect(booked.length).toBeGreaterThan(5);
			expect(vesselsBooked).toContain(vessel);
			await expect.poll(usesOf(plant, order)).toMatchObject(booked);
		},
	);
}
