// The camera overlay. It stays open from scan to scan, so a worker's hands stay free.
import { Camera, CameraView } from "expo-camera";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "../../constants/theme";
import { themedStyles } from "../../hooks/ui/useLook";
import { cameraGate } from "../../services/scanning/cameraGate";
import { cameraProblem, PERMISSION_HELP, prepareDecoder } from "../../services/device/camera";
import { showNotice } from "../../src/stores/noticeStore";
import { usePrefsStore } from "../../src/stores/prefsStore";
import { deliverScan, setCameraOpen, useScanStore } from "../../src/stores/scanStore";
import { IconButton } from "../ui";

const SETTINGS = {
	barcodeTypes: ["qr", "datamatrix", "code128", "code39", "ean13", "ean8", "upc_a", "itf14"],
};
const gate = cameraGate();
let allowed = false;

/** Android's `data` loses the GS1 separator, which `raw` keeps. */
function onSighting({ raw, data }) {
	const code = raw || data;
	gate.resume(Date.now());
	if (gate.admits(code, Date.now())) deliverScan(code);
}

function fallBackToWedge(cause, help) {
	setCameraOpen(false);
	usePrefsStore.setState({ scannerMode: "wedge" });
	showNotice({
		tone: "bad",
		text: `${cause}. Use the external scanner, or type the code`,
		...help,
	});
}

const onCameraFault = () => fallBackToWedge("The camera did not start");

const onCameraGone = () =>
	useScanStore.getState().cameraOpen ? gate.pause(Date.now()) : gate.forget();

/** Gives whether the camera may be used. */
async function openCamera() {
	if (cameraProblem()) return fallBackToWedge(cameraProblem());
	allowed ||= (await Camera.requestCameraPermissionsAsync()).granted;
	if (!allowed) return fallBackToWedge("Camera access is denied", PERMISSION_HELP);
	await prepareDecoder();
	return true;
}

export default function Viewfinder() {
	const styles = useStyles();
	const [open, setOpen] = useState(false);
	const [ready, setReady] = useState(false);
	const [torch, setTorch] = useState(false);

	useEffect(() => {
		openCamera().then(setOpen, onCameraFault);
		return onCameraGone;
	}, []);

	function onReady() {
		gate.resume(Date.now());
		setReady(true);
	}

	return (
		<View role="group" aria-label="Camera" style={styles.frame}>
			{open && (
				<CameraView
					style={StyleSheet.absoluteFill}
					facing="back"
					enableTorch={ready && torch}
					barcodeScannerSettings={SETTINGS}
					onBarcodeScanned={onSighting}
					onCameraReady={onReady}
					onMountError={onCameraFault}
				/>
			)}
			<View style={styles.target} />
			<View style={styles.torch}>
				<IconButton
					raised
					active={torch}
					icon="flashlight-outline"
					label={torch ? "Torch off" : "Torch on"}
					onPress={() => setTorch(!torch)}
				/>
			</View>
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	frame: {
		height: 168,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.lg,
		backgroundColor: colors.print,
		overflow: "hidden",
	},
	target: {
		width: 128,
		height: 128,
		borderWidth: 3,
		borderColor: colors.fills.amber[0],
		borderRadius: RADIUS.xl,
	},
	torch: { position: "absolute", top: SPACE.sm, right: SPACE.sm },
}));
