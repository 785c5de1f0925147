// A stand-in for a scale on a serial port, with Web Serial's streams and its rules for opening.

function install() {
	const scale = { line: null, requests: [], options: null };
	let incoming;
	const send = (text) => incoming.enqueue(new TextEncoder().encode(text));
	const port = {
		async open(options) {
			if (scale.options) throw new DOMException("The port is already open.", "InvalidStateError");
			scale.options = options;
			port.readable = new ReadableStream({ start: (controller) => (incoming = controller) });
			port.writable = new WritableStream({ write: answer });
			// The port opens in the middle of a line.
			send("55.7 g  \r\n");
		},
		async close() {
			if (port.readable.locked || port.writable.locked) throw new TypeError("The port is locked.");
			scale.options = null;
		},
	};
	function answer(bytes) {
		scale.requests.push(new TextDecoder().decode(bytes));
		if (scale.line === null) return;
		send(scale.line.slice(0, 6));
		send(`${scale.line.slice(6)}\r\n`);
	}
	scale.unplug = () =>
		incoming.error(new DOMException("The device has been lost.", "NetworkError"));
	const serial = { getPorts: async () => [], requestPort: async () => port };
	Object.defineProperty(navigator, "serial", { value: serial });
	window.standInScale = scale;
}

/** Call it before the page opens. The scale answers each request with the line that it `shows`. */
export async function plugInScale(page) {
	await page.addInitScript(install);
	return {
		shows: (line) => page.evaluate((text) => (window.standInScale.line = text), line),
		unplug: () => page.evaluate(() => window.standInScale.unplug()),
		state: () =>
			page.evaluate(() => {
				const { options, requests } = window.standInScale;
				return { ...options, request: requests.at(-1) };
			}),
	};
}
