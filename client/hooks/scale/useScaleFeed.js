// What a connected scale last said. A reading that the scale no longer confirms is dropped.
import { useEffect, useState } from "react";
import { readScaleLine, SCALE_FORMATS } from "../../../rules/scaleLines";
import { choosePort, knownPort, listenTo } from "../../services/scale/serialPort";

/** A cable answers several times a second. As a keyboard, a scale speaks once, on its Print key. */
const GOOD_FOR_MS = { cable: 2000, keyboard: 20_000 };

/** Gives the `reading` or null, `takeLine(text)` for a keyboard, and the cable's state. */
export function useScaleFeed({ connection, format, baudRate, frame }) {
	const [heard, setHeard] = useState(null);
	const [port, setPort] = useState(null);
	const [failure, setFailure] = useState(null);
	const channel = `${connection} ${format}`;

	useEffect(() => {
		knownPort().then(setPort);
	}, []);

	useEffect(() => {
		if (connection !== "cable" || !port) return undefined;
		return listenTo(port, {
			baudRate,
			frame,
			request: SCALE_FORMATS[format].request,
			onLine: (line) => setHeard({ line, channel }),
			onFailure(error) {
				setHeard(null);
				setPort(null);
				setFailure(error.message);
			},
		});
	}, [connection, port, format, baudRate, frame, channel]);

	useEffect(() => {
		const timer = heard && setTimeout(() => setHeard(null), GOOD_FOR_MS[connection]);
		return () => clearTimeout(timer);
	}, [heard, connection]);

	return {
		reading: heard?.channel === channel ? readScaleLine(format, heard.line) : null,
		takeLine: (line) => setHeard({ line, channel }),
		hasPort: port !== null,
		failure,
		async connect() {
			const chosen = await choosePort();
			if (!chosen) return;
			setFailure(null);
			setPort(chosen);
		},
	};
}
