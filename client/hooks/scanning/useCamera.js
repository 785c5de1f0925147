// Starts the camera, and turns what it sees into scans.
import { Camera } from "expo-camera";
import { useEffect, useRef, useState } from "react";
import {
	boxInPreview,
	cameraProblem,
	PERMISSION_HELP,
	prepareDecoder,
} from "../../services/device/camera";
import { noteCameraRunning } from "../../services/device/signals";
import { cameraGate } from "../../services/scanning/cameraGate";
import { isInTarget } from "../../services/scanning/cameraTarget";
import { showNotice } from "../../src/stores/noticeStore";
import { usePrefsStore } from "../../src/stores/prefsStore";
import { deliverScan, setCameraOpen, useScanStore } from "../../src/stores/scanStore";

/** Longer than the half second for which expo-camera holds back a sighting that has not moved. */
const SHOWN_MS = 1500;

// One gate for all screens, so that the card which opened an order is not read again on it.
const gate = cameraGate();
let allowed = false;

function fallBackToWedge(cause, help) {
	setCameraOpen(false);
	usePrefsStore.setState({ scannerMode: "wedge" });
	showNotice({
		tone: "bad",
		text: `${cause}. Use the external scanner, or type the code`,
		...help,
	});
}

const onFault = () => fallBackToWedge("The camera did not start");

/** Gives whether the camera may be used. */
async function openCamera() {
	if (cameraProblem()) return fallBackToWedge(cameraProblem());
	allowed ||= (await Camera.requestCameraPermissionsAsync()).granted;
	if (!allowed) return fallBackToWedge("Camera access is denied", PERMISSION_HELP);
	await prepareDecoder();
	return true;
}

/** A value that is null again soon after it was last set. */
function useFading() {
	const [value, setValue] = useState(null);
	const timer = useRef(null);
	useEffect(() => () => clearTimeout(timer.current), []);
	function show(next) {
		setValue(next);
		clearTimeout(timer.current);
		timer.current = setTimeout(setValue, SHOWN_MS, null);
	}
	return [value, show];
}

/**
 * The whole preview is the target. Of the codes in sight that were not taken, `repeated` was taken
 * before, `unplaced` came without its position, and `outside` lies beyond the target.
 */
export function useCamera() {
	const [isOpen, setOpen] = useState(false);
	const [repeated, showRepeated] = useFading();
	const [unplaced, showUnplaced] = useFading();
	const [outside, showOutside] = useFading();
	const preview = useRef(null);

	useEffect(() => {
		openCamera().then(setOpen, onFault);
		const noteStopped = noteCameraRunning();
		return () => {
			noteStopped();
			if (!useScanStore.getState().cameraOpen) gate.forget();
		};
	}, []);

	function onSighting(sighting) {
		if (!preview.current) return;
		// Android's `data` loses the GS1 separator, which `raw` keeps.
		const code = sighting.raw || sighting.data;
		const box = boxInPreview(sighting, preview.current);
		if (!box) showUnplaced(code);
		else if (!isInTarget(box, preview.current)) showOutside(true);
		else if (gate.admits({ code, box, at: Date.now() })) deliverScan(code);
		else showRepeated(code);
	}

	function onLayout({ nativeEvent }) {
		preview.current = nativeEvent.layout;
	}

	return { isOpen, repeated, unplaced, outside, onLayout, onSighting, onFault };
}
