// Says what to scan next, beside the two other ways to give a code: the camera and typing.
import { useState } from "react";
import { usePrefsStore } from "../../src/stores/prefsStore";
import { deliverScan, setCameraOpen, useScanStore } from "../../src/stores/scanStore";
import { Icon, IconButton, Input, Stack, Txt } from "../ui";
import Viewfinder from "./Viewfinder";

const GROW = { flex: 1 };

function TypedCode({ onDone }) {
	const [text, setText] = useState("");
	function submit() {
		onDone();
		if (text.trim()) deliverScan(text);
	}
	return (
		<Stack row>
			<Input
				autoFocus
				label="Code"
				placeholder="Type a code"
				value={text}
				onChangeText={setText}
				onSubmitEditing={submit}
				style={GROW}
			/>
			<IconButton active icon="arrow-forward" label="Use code" onPress={submit} />
			<IconButton raised icon="close" label="Stop typing" onPress={onDone} />
		</Stack>
	);
}

export default function ScanBar({ prompt, inFront }) {
	const [typing, setTyping] = useState(false);
	const usesCamera = usePrefsStore(({ scannerMode }) => scannerMode === "camera");
	const cameraOpen = useScanStore((scan) => scan.cameraOpen) && usesCamera;
	if (typing) return <TypedCode onDone={() => setTyping(false)} />;
	return (
		<>
			{cameraOpen && inFront && <Viewfinder />}
			<Stack row>
				<Icon name="scan-outline" size={24} tone="accent" />
				<Txt bold style={GROW}>
					{prompt}
				</Txt>
				<IconButton
					raised
					icon="keypad-outline"
					label="Type a code"
					onPress={() => setTyping(true)}
				/>
				{usesCamera && (
					<IconButton
						raised
						active={cameraOpen}
						icon="camera-outline"
						label={cameraOpen ? "Close camera" : "Open camera"}
						onPress={() => setCameraOpen(!cameraOpen)}
					/>
				)}
			</Stack>
		</>
	);
}
