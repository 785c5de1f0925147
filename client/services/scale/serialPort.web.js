// A scale's serial port, through the browser's Web Serial.

const ASK_EVERY_MS = 400;
const LONGEST_LINE = 80;
const PARITIES = { N: "none", E: "even", O: "odd" };

/** A port opens only once, so new settings wait until it has closed. */
let lastSession = Promise.resolve();

export function whyNoSerialPort() {
	if (navigator.serial) return null;
	return window.isSecureContext
		? "A scale's cable needs Chrome or Edge on a computer."
		: "A browser opens a scale's cable only over HTTPS.";
}

/** The port that was chosen on an earlier visit, if there is just one. */
export async function knownPort() {
	const ports = (await navigator.serial?.getPorts()) ?? [];
	return ports.length === 1 ? ports[0] : null;
}

/** Shows the browser's list of ports. Gives null when that is closed with none chosen. */
export const choosePort = () => navigator.serial.requestPort().catch(() => null);

async function readLines(reader, onLine) {
	const decoder = new TextDecoder();
	// Listening may begin in the middle of a line, whose tail would read as a smaller weight.
	let isFirst = true;
	let unfinished = "";
	for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
		const lines = (unfinished + decoder.decode(chunk.value)).split(/[\r\n]/);
		unfinished = lines.pop().slice(0, LONGEST_LINE);
		for (const line of lines.filter(Boolean)) {
			if (!isFirst) onLine(line);
			isFirst = false;
		}
	}
}

async function runSession(port, { baudRate, frame, request, onLine }, signal) {
	const [dataBits, parity, stopBits] = frame;
	await port.open({
		baudRate,
		dataBits: Number(dataBits),
		parity: PARITIES[parity],
		stopBits: Number(stopBits),
	});
	const reader = port.readable.getReader();
	const writer = port.writable.getWriter();
	// A broken cable also ends the reading, which reports it.
	const ignore = () => {};
	const ask = () => writer.write(new TextEncoder().encode(request)).catch(ignore);
	const stop = () => reader.cancel().catch(ignore);
	const asking = setInterval(ask, ASK_EVERY_MS);
	signal.addEventListener("abort", stop);
	try {
		if (!signal.aborted) await readLines(reader, onLine);
	} finally {
		clearInterval(asking);
		await writer.abort().catch(ignore);
		reader.releaseLock();
		writer.releaseLock();
		await port.close();
	}
}

/**
 * Opens the port with `baudRate` and a `frame` such as "7E1", keeps sending `request`, and calls
 * `onLine(text)`, or `onFailure(error)` once the port is of no more use. Gives the way to stop.
 */
export function listenTo(port, { onFailure, ...options }) {
	const stopper = new AbortController();
	lastSession = lastSession
		.then(() => runSession(port, options, stopper.signal))
		.catch((error) => stopper.signal.aborted || onFailure(error));
	return () => stopper.abort();
}
