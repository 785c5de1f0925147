// From an empty data folder to a completed order, through the screens and printed labels alone.
import { runCommand, startServe } from "../test/support/serveCommand.js";
import { scratchFolder } from "../test/support/storage.js";
import { test as base, expect } from "./support/fixtures.js";
import { readQr } from "./support/qr.js";
import { supervising } from "./support/supervisor.js";

const DESKTOP = { width: 1440, height: 900 };
const SET_UP_LINK = /http\S+set-up\S+/;
const ANOTHER = "Save and add another";
const OPERATOR = { Name: "Operator", "E-mail": "operator@mill.example", Password: "first shift" };

const test = base.extend({
	async server({}, use) {
		const data = ["--data", scratchFolder()];
		const served = await startServe(data);
		await use(served);
		await served.stop();
		expect(await runCommand(["verify", ...data])).toMatchObject({ code: 0 });
	},
});

async function setUpCompany(admin, server) {
	await expect.poll(server.output).toMatch(SET_UP_LINK);
	await admin.page.goto(SET_UP_LINK.exec(server.output())[0]);
	await admin.enter({
		"Company name": "North Mill",
		"Server name": "north-mill",
		"Your name": "Supervisor",
		"E-mail": "supervisor@mill.example",
		Password: "a long password",
	});
	await admin.tap("Create company");
	await admin.tap("Admin");
}

async function followFirstSteps(admin) {
	await admin.sees("0 of 6");
	await admin.tap("Add locations");
	await admin.enter({ Code: "A-01" });
	await admin.save("Created A-01", ANOTHER);
	await admin.save("Created A-02");

	await admin.tap("Add a work center");
	await admin.enter({ Code: "OVEN", Name: "Oven", "Output location": ["A-02"] });
	await admin.save("Created OVEN");

	await admin.tap("Add products");
	await admin.enter({ SKU: "FLOUR", Name: "Flour", "Base unit": "kg" });
	await admin.tap(admin.page.getByRole("radio", { name: "Batch" }));
	await admin.save("Created FLOUR", ANOTHER);
	await admin.enter({ SKU: "BREAD", Name: "Bread", "Base unit": "pcs" });
	await admin.tap("Add component");
	await admin.enter({ Product: ["Flour"], "Quantity (kg)": "0.5" });
	await admin.save("Created BREAD");

	await admin.tap("Enter opening stock");
	await admin.enter({
		Product: ["Flour"],
		Location: ["A-01"],
		Lot: "L1",
		"Quantity in stock (kg)": "25",
	});
	await admin.save("Flour, lot L1 set to 25 kg");

	await admin.tap("Add an operator");
	await admin.enter(OPERATOR);
	await admin.save(`Created ${OPERATOR["E-mail"]}`);

	await admin.sees("5 of 6");
	await admin.tap("Release the first order");
	await admin.enter({
		Number: "MO-1",
		"Work center": ["OVEN"],
		Product: ["Bread"],
		"Planned quantity (pcs)": "20",
	});
	await admin.save("Created MO-1");
	await admin.sees("Right now");
	await admin.seesNo("First steps");
}

/** Prints a section's labels. Gives each decoded code by the title that is printed under it. */
async function printedCodes(admin, section) {
	await admin.section(section);
	await admin.tap(/^Select \w+ to print/);
	await admin.tap("Select all");
	await admin.tap(/^Print [1-9]/);
	const { labels } = await admin.print();
	await admin.tap("Close");
	return Object.fromEntries(labels.map(({ code, text }) => [text.split("\n")[0], code]));
}

test("a new company completes its first order with the labels that it printed", async ({
	newWorker,
	worker: operator,
	server,
}) => {
	test.slow();
	const admin = supervising(await newWorker({ viewport: DESKTOP }));
	await setUpCompany(admin, server);
	await followFirstSteps(admin);
	const connectLink = await readQr(admin.page.getByRole("img", { name: /^QR code http/ }));
	const codes = {};
	for (const section of ["Members", "Work centers", "Production orders", "Locations", "Products"])
		Object.assign(codes, await printedCodes(admin, section));

	await operator.page.goto(connectLink);
	await operator.tap("Continue");
	await operator.sees("Or scan your badge");
	await operator.scan(codes.Operator);
	await operator.fill("Password", OPERATOR.Password);
	await operator.tap("Sign in");
	await operator.tap("Production");
	await operator.sees("Oven");
	await operator.scan(codes.OVEN);
	await operator.sees("MO-1");
	await operator.scan(codes["MO-1"]);
	await operator.tap("Accept and start");
	await operator.sees("Running");
	for (const code of [codes["A-01"], codes.FLOUR, "SC:S1;W:10050;U:g"]) await operator.scan(code);
	await operator.tap("Confirm");
	await operator.sees("10.05 of 10 kg");
	for (const button of ["Complete", "As planned: 20 pcs", "Complete"]) await operator.tap(button);
	await operator.sees("Completed");
	await operator.seesUnsynced(0);

	await admin.section("Balances");
	await admin.sees("14.95 kg");
	await admin.scan(codes["A-02"]);
	await expect(admin.button("Bread BREAD · A-02 · lot MO-1 20 pcs")).toBeVisible();
});
