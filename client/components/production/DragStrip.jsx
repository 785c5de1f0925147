// Lies over a list's check marks. A touch toggles a row, and a drag does the same to all it crosses.
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

/** `indexAt(y)` finds the row under a finger, and `onMark(first, last, isOn)` marks a run of rows. */
export default function DragStrip({ indexAt, isMarked, onMark }) {
	const [drag] = useState(() => new Map());
	const pan = Gesture.Pan()
		.runOnJS(true)
		.minDistance(0)
		.onBegin(({ y }) => {
			const index = indexAt(y);
			drag.set("from", index).set("to", index).set("isOn", !isMarked(index));
			onMark(index, index, drag.get("isOn"));
		})
		.onUpdate(({ y }) => {
			const from = drag.get("from");
			const to = Math.max(0, indexAt(y));
			if (to === drag.get("to")) return;
			drag.set("to", to);
			onMark(Math.min(from, to), Math.max(from, to), drag.get("isOn"));
		});
	return (
		<GestureDetector gesture={pan}>
			<View collapsable={false} style={styles.strip} />
		</GestureDetector>
	);
}

const styles = StyleSheet.create({
	strip: { position: "absolute", top: 0, bottom: 0, left: 0, width: 60 },
});
