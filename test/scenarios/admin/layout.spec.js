// Admin's forms and files on the smallest handhelds.
import { layoutTest } from "../../layout/layoutTest.js";

layoutTest("a form after a colleague's edit, and an export", async ({ worker, plant, fits }) => {
	await worker.signIn(plant);
	await worker.tap("Admin");
	await worker.scan("LC:A-01");
	await worker.fill("Zone", "Cold room");
	await plant.patch(`/locations/${plant.shelf.id}`, { zone: "Dry store" });
	await worker.tap("Save");
	await worker.seesError("Someone else has changed A-01");
	await fits("Save");
	await worker.tapEach("Save", "Import and export", "Production orders");
	await fits("Choose CSV or Excel file");
});
