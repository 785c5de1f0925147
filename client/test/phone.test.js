// The app as Android and iOS render it, against the real server.
import { act, fireEvent, screen } from "@testing-library/react-native/pure";
import { Camera } from "expo-camera";
import { notificationAsync } from "expo-haptics";
import { activateKeepAwakeAsync } from "expo-keep-awake";
import { Linking } from "react-native";
import { ACCEPTANCE, openRunningOrder } from "../../test/support/acceptance";
import { sceneForEachTest } from "./support/scene";

const scene = sceneForEachTest();
const camera = () => screen.UNSAFE_getByType("CameraView").props;

for (const [name, check] of Object.entries(ACCEPTANCE)) test(name, () => check(scene));

test("accept and reject vibrate differently, and the screen stays awake", async () => {
	activateKeepAwakeAsync.mockClear();
	await openRunningOrder(scene);
	expect(notificationAsync).toHaveBeenLastCalledWith("success");
	await scene.worker.scan("KBÖ1234");
	await scene.worker.seesError("Code not recognised");
	await scene.worker.sees("KBÖ1234");
	expect(notificationAsync).toHaveBeenLastCalledWith("error");
	expect(activateKeepAwakeAsync).toHaveBeenCalled();
});

test("a denied camera falls back to the wedge, with a link to settings", async () => {
	const { worker, plant } = scene;
	Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
	await worker.signIn(await plant.member("operator"));
	await worker.tap("Open camera");
	await worker.seesError("Camera access is denied");
	expect(
		screen.getByRole("radio", { name: "External scanner" }).props.accessibilityState.checked,
	).toBe(true);
	await worker.tap("Open settings");
	expect(Linking.openSettings).toHaveBeenCalled();
});

test("the torch lights once the camera is ready, and a code in view is scanned", async () => {
	const { worker } = scene;
	await openRunningOrder(scene);
	await worker.tap("Open camera");
	await worker.tap("Torch on");
	expect(camera().enableTorch).toBe(false);
	await act(async () => camera().onCameraReady());
	expect(camera().enableTorch).toBe(true);
	await act(async () => camera().onBarcodeScanned({ data: "SC:S1;W:2;U:kg" }));
	await worker.sees("2 kg");
});

test("a camera that is opened for the next bag takes the same code again", async () => {
	const { worker } = scene;
	await openRunningOrder(scene);
	await worker.tap("Weigh output");
	for (const mass of ["25 kg", "50 kg"]) {
		for (const button of ["Open camera", "Torch on"]) await worker.tap(button);
		await act(async () => camera().onBarcodeScanned({ data: "SC:S1;W:25;U:kg" }));
		for (const button of ["Close camera", "Confirm"]) await worker.tap(button);
		await screen.findByLabelText(`Mass out: ${mass}`, { includeHiddenElements: true });
	}
});

test("a double tap on Accept does not press the Start that takes its place", async () => {
	const { worker, plant } = scene;
	const order = await plant.order();
	await worker.signIn(await plant.operator());
	await worker.scan(order.kanbanCode);
	const tapAt = async (name, timestamp) =>
		fireEvent.press(await screen.findByRole("button", { name, disabled: false }), {
			currentTarget: name,
			nativeEvent: { timestamp, pageX: 60, pageY: 700 },
		});
	await tapAt("Accept", 1000);
	await tapAt("Start", 1150);
	await worker.seesUnsynced(0);
	expect((await plant.get(order.path)).status).toBe("accepted");
	await tapAt("Start", 2000);
	await worker.sees("Running");
});

test("work survives a restart without a connection, and is sent when it returns", async () => {
	const { worker, plant } = scene;
	const order = await openRunningOrder(scene);
	await plant.setNetwork("cut");
	await worker.tap("As planned");
	await worker.seesUnsynced(1);
	await worker.quit();
	worker.open();
	await worker.seesUnsynced(1);
	await worker.scan(order.kanbanCode);
	await worker.sees("10 of 10 pcs");
	await plant.setNetwork(null);
	await worker.seesUnsynced(0);
	expect((await plant.get(order.path)).producedQty).toBe(10);
});
