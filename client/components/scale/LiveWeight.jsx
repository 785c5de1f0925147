// What a connected scale weighs. The code shows only while that weight is stable.
import { codeOfReading } from "../../../rules/scaleLines";
import { label } from "../../../rules/schemas/fields";
import { useTypedDigits } from "../../hooks/scanning/hardwareKeys";
import { whyNoSerialPort } from "../../services/scale/serialPort";
import { Banner, Button } from "../ui";
import ScaleDisplay from "./ScaleDisplay";

const waiting = (text, icon = "scale-outline") => ({ text, tone: "soft", icon });
const fault = (text) => ({ text, tone: "rose", icon: "alert-circle-outline" });

const NOTES = {
	stable: () => ({ text: "Stable. Scan the code", tone: "emerald", icon: "scale-outline" }),
	unstable: () => waiting("Settling…", "pulse-outline"),
	empty: () => waiting("Put something on the scale"),
	overload: () => fault("Overload. Take some off"),
	underload: () => fault("Underload. Check the pan, and zero the scale"),
	error: () => fault("The scale reports an error. See its display"),
	otherUnit: ({ unit }) => fault(`The scale shows ${unit}. Set it to g or kg`),
	unreadable: ({ line }) =>
		fault(`The scale sent "${line}". Check the format and the cable settings`),
};

function noteFor({ connection }, { reading, hasPort }) {
	if (reading) return NOTES[reading.state](reading);
	if (connection === "keyboard") return waiting("Press Print on the scale");
	if (hasPort) return waiting("The scale does not answer. Check its cable and settings");
	return waiting(whyNoSerialPort() ?? "Connect the scale");
}

/** `feed` comes from `useScaleFeed`. */
export default function LiveWeight({ setup, feed }) {
	// Digits that a person types must not pass for the scale's.
	useTypedDigits(() => () => {});
	const { reading } = feed;
	const scaleId = label.safeParse(setup.scaleId).data;
	const figure = reading?.number === undefined ? null : `${reading.number} ${reading.unit ?? ""}`;
	const canConnect = setup.connection === "cable" && !whyNoSerialPort();
	return (
		<>
			<ScaleDisplay
				figure={figure?.trim() ?? null}
				code={scaleId && reading && codeOfReading(scaleId, reading)}
				note={scaleId ? noteFor(setup, feed) : fault("Give the scale an id, without ;")}
			/>
			{canConnect && Boolean(feed.failure) && (
				<Banner tone="bad" text="The connection to the scale failed" detail={feed.failure} />
			)}
			{canConnect && (
				<Button
					main={!feed.hasPort}
					icon="link-outline"
					title={feed.hasPort ? "Choose another port" : "Connect"}
					onPress={feed.connect}
				/>
			)}
		</>
	);
}
