// Says what to scan next, beside the two other ways to give a code: the camera and typing.
import { useState } from "react";
import { useCameraIsOpen, useUsesCamera } from "../../hooks/scanning/useCameraIsOpen";
import { useRoom } from "../../hooks/ui/useRoom";
import { deliverScan, setCameraOpen } from "../../src/stores/scanStore";
import { Icon, IconButton, Input, Stack, Txt } from "../ui";

const GROW = { flex: 1 };

function TypedCode({ onDone }) {
	const [text, setText] = useState("");
	function submit() {
		onDone();
		if (text.trim()) deliverScan(text, { wasTyped: true });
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

export default function ScanBar({ prompt }) {
	const [typing, setTyping] = useState(false);
	const { isLow } = useRoom();
	const usesCamera = useUsesCamera();
	const cameraOpen = useCameraIsOpen();
	if (typing) return <TypedCode onDone={() => setTyping(false)} />;
	return (
		<Stack row gap={isLow ? "xs" : "sm"}>
			<Icon name="scan-outline" size={isLow ? 20 : 24} tone="accent" />
			<Txt bold size={isLow ? "small" : "body"} style={GROW}>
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
	);
}
