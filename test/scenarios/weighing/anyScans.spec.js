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
	const kgOf = (pattern) => control(pattern) && parseFloat(nameOf(control(pattern)).split(": ")[1]);
	const confirm = control(/^Confirm$/);
	return {
		canConfirm: Boolean(confirm) && !confirm.props.accessibilityState?.disabled,
		hasTare: Boolean(control(/^Tare/)),
		bookButton: control(/^Book/) && nameOf(control(/^Book/)),
		shown: {
			lot: phone
				.texts()
				.map((text) => /^Lot (\w+) · /.exec(text)?.[1])
				.find(Boolean),
			grossKg: kgOf(/^Gross/),
			tareKg: kgOf(/^Tare/) ?? 0,
		},
	};
}

for (const seed of [1, 2, 3]) {
	test(
		`Confirm books what is on screen (seed ${seed})`,
		{ tag: "@phone" },
		async ({ worker, plant }) => {
			test.slow();
			const order = await stockUp({ worker, plant });
			await worker.goOffline();
			const { phone } = worker;
			const random = seeded(seed);
			const booked = [];
			// The last good source and reading that no refusal has followed. No weight comes twice.
			let lot = null;
			let grossKg = null;
			let lastKg = 10;
			const look = async () => (await phone.settle(), screenOf(phone));
			const newKg = () => (grossKg = ++lastKg);

			async function bookIfAsked({ bookButton }, shown) {
				if (bookButton && random.chance(0.5)) return;
				if (bookButton) await worker.tap(bookButton);
				expect(shown).toMatchObject({ lot, grossKg });
				booked.push(shown);
				grossKg = null;
				await worker.seesNoControl(`Gross: ${shown.grossKg} kg`);
			}

			const steps = {
				source: () => worker.scan(`BIN-${(lot = random.pick(LOTS))}`),
				reading: () => worker.scan(scale(newKg())),
				label: () =>
					worker.scan(`(01)${GTIN}(3100)${String(newKg()).padStart(6, "0")}(10)${(lot = "O2")}`),
				async refusedSource() {
					lot = null;
					grossKg = null;
					await worker.scan(random.pick(REFUSED_SOURCES));
					await worker.seesError("");
				},
				async refusedReading() {
					grossKg = null;
					await worker.scan(random.pick(REFUSED_READINGS));
					await worker.seesError("");
				},
				async tare() {
					if (!(await look()).hasTare) return;
					await worker.tap(/^Tare/);
					await worker.scan(scale(random.between(1, 9)));
				},
				async confirm() {
					const { canConfirm, shown } = await look();
					if (!canConfirm) return;
					await worker.tap("Confirm");
					await bookIfAsked(await look(), shown);
				},
			};
			const often = ["source", "reading", "confirm"];
			const names = [...Object.keys(steps), ...often, ...often];
			for (let step = 0; step < STEPS; step++) await steps[random.pick(names)]();

			await worker.goOnline();
			expect(booked.length).toBeGreaterThan(5);
			await expect.poll(usesOf(plant, order)).toMatchObject(booked);
		},
	);
}
