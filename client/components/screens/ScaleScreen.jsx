// For a computer beside a scale: shows the scale's weight as a code that a handheld scans.
import { SCALE_FORMATS } from "../../../rules/scaleLines";
import { useScaleFeed } from "../../hooks/scale/useScaleFeed";
import { useScaleSetup } from "../../hooks/scale/useScaleSetup";
import { Screen } from "../layout";
import { KeyedWeight, LiveWeight, ScaleSetup } from "../scale";
import { Chips } from "../ui";

const CONNECTIONS = [
	{ value: "cable", label: "Cable" },
	{ value: "keyboard", label: "As a keyboard" },
	{ value: "keypad", label: "Test weight" },
];

export default function ScaleScreen() {
	const [setup, change] = useScaleSetup();
	const feed = useScaleFeed(setup);
	const isKeyed = setup.connection === "keypad";

	function connectBy(connection) {
		const fits = connection !== "cable" || SCALE_FORMATS[setup.format].request;
		change({ connection, format: fits ? setup.format : "aAndD" });
	}

	const keyboard = { prompt: "Press Print on the scale", on: { text: feed.takeLine } };
	return (
		<Screen
			icon="scale-outline"
			title="Scale"
			subtitle={!isKeyed && setup.scaleId}
			scan={setup.connection === "keyboard" ? keyboard : undefined}
		>
			<Chips
				label="Connection"
				options={CONNECTIONS}
				value={setup.connection}
				onChange={connectBy}
			/>
			{isKeyed ? <KeyedWeight /> : <LiveWeight setup={setup} feed={feed} />}
			{!isKeyed && <ScaleSetup setup={setup} onChange={change} />}
		</Screen>
	);
}
