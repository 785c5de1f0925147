// The supervisor's screens as Android and iOS render them, against the real server.
import { waitFor } from "@testing-library/react-native/pure";
import { printAsync } from "expo-print";
import { qrShape } from "../services/printing/html";
import { sceneForEachTest } from "./support/scene";

jest.mock("expo-print", () => ({ printAsync: jest.fn(async () => {}) }));

const scene = sceneForEachTest();

test("a new location's label goes to the phone's print service, with its page size", async () => {
	const { worker, plant } = scene;
	await worker.signIn(plant);
	for (const button of ["Admin", "Locations", "New location"]) await worker.tap(button);
	await worker.fill("Code", "B-07");
	await worker.tap("Save");
	await worker.sees("Created B-07");
	for (const button of [/B-07/, "Print label", "Print"]) await worker.tap(button);
	await waitFor(() =>
		expect(printAsync).toHaveBeenCalledWith({
			html: expect.stringContaining(qrShape("LC:B-07").path),
			width: 595,
			height: 842,
		}),
	);
});
