// The camera overlay. It stays open from scan to scan, so a worker's hands stay free.
import { CameraView } from "expo-camera";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "../../constants/theme";
import { useCamera } from "../../hooks/scanning/useCamera";
import { themedStyles } from "../../hooks/ui/useLook";
import { deliverScan } from "../../src/stores/scanStore";
import { Button, IconButton, Txt } from "../ui";

const SETTINGS = {
	barcodeTypes: [
		"qr",
		"datamatrix",
		"code128",
		"code39",
		"ean13",
		"ean8",
		"upc_a",
		"upc_e",
		"itf14",
	],
};

/** What the worker can do about a code that is in sight and was not taken. */
function Advice({ repeated, unplaced, outside }) {
	const styles = useStyles();
	if (unplaced) return <Button title={`Use ${unplaced}`} onPress={() => deliverScan(unplaced)} />;
	if (repeated) return <Button title="Scan again" onPress={() => deliverScan(repeated)} />;
	if (!outside) return null;
	return (
		<View style={styles.hint}>
			<Txt size="small">Move closer, with one code in the frame</Txt>
		</View>
	);
}

export default function Viewfinder() {
	const styles = useStyles();
	const { isOpen, onLayout, onSighting, onFault, ...inSight } = useCamera();
	const [ready, setReady] = useState(false);
	const [torch, setTorch] = useState(false);

	return (
		<View role="group" aria-label="Camera" style={styles.preview} onLayout={onLayout}>
			{isOpen && (
				<CameraView
					style={StyleSheet.absoluteFill}
					facing="back"
					enableTorch={ready && torch}
					barcodeScannerSettings={SETTINGS}
					onBarcodeScanned={onSighting}
					onCameraReady={() => setReady(true)}
					onMountError={onFault}
				/>
			)}
			<View style={[StyleSheet.absoluteFill, styles.target]} />
			<View style={styles.torch}>
				<IconButton
					raised
					active={torch}
					icon="flashlight-outline"
					label={torch ? "Torch off" : "Torch on"}
					onPress={() => setTorch(!torch)}
				/>
			</View>
			<Advice {...inSight} />
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	// On a low screen it gives way to the main action.
	preview: {
		height: 224,
		minHeight: 112,
		flexShrink: 1,
		alignItems: "flex-start",
		justifyContent: "flex-end",
		padding: SPACE.sm,
		borderRadius: RADIUS.lg,
		backgroundColor: colors.print,
		overflow: "hidden",
	},
	target: { borderWidth: 3, borderColor: colors.fills.amber[0], borderRadius: RADIUS.lg },
	torch: { position: "absolute", top: SPACE.sm, right: SPACE.sm },
	hint: { padding: SPACE.sm, borderRadius: RADIUS.md, backgroundColor: colors.card },
}));
