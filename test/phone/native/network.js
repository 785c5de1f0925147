// The phone's Wi-Fi: real HTTP requests and WebSockets, to 127.0.0.1 only, and NetInfo.
import http from "node:http";
import WebSocket from "ws";

export function network(app, device) {
	const requests = new Map();
	const sockets = new Map();
	let lastIosRequestId = 0;

	function dropConnections() {
		for (const request of requests.values()) request.destroy(new Error("Connection lost"));
		for (const socket of sockets.values()) socket.terminate();
	}
	app.onStop.push(dropConnections);

	/** Why this address cannot be reached, if it cannot. */
	function obstacleTo(url) {
		if (!/^(http|ws):\/\/127\.0\.0\.1(:\d+)?\//.test(url)) {
			app.errors.push(`The app called ${url}, and a test may reach only 127.0.0.1`);
			return "Unknown host";
		}
		return device.online ? null : "Network is unreachable";
	}

	function send(method, url, id, headers, data, responseType, _inParts, timeout) {
		const end = (failure, timedOut = false) =>
			app.emit("didCompleteNetworkResponse", [id, failure, timedOut]);
		const obstacle = obstacleTo(url);
		if (obstacle) return end(obstacle);

		const signal = timeout > 0 ? AbortSignal.timeout(timeout) : undefined;
		const fail = (error) => end(error.message, signal?.aborted);
		const options = { method, headers: Object.fromEntries(headers), agent: false, signal };
		const request = http.request(url, options, (response) =>
			response.toArray().then((chunks) => {
				const body = Buffer.concat(chunks).toString(responseType === "base64" ? "base64" : "utf8");
				app.emit("didReceiveNetworkResponse", [id, response.statusCode, response.headers, url]);
				app.emit("didReceiveNetworkData", [id, body]);
				end();
			}, fail),
		);
		requests.set(id, request);
		request.on("error", fail).on("close", () => requests.delete(id));
		request.end(data.base64 ? Buffer.from(data.base64, "base64") : data.string);
	}

	function sendOnIos({ method, url, headers, data, responseType, timeout }, onId) {
		const id = ++lastIosRequestId;
		onId(id);
		send(method, url, id, Object.entries(headers), data, responseType, false, timeout);
	}

	function connect(url, _protocols, _options, id) {
		const fail = (message) => app.emit("websocketFailed", { id, message });
		const obstacle = obstacleTo(url);
		if (obstacle) return fail(obstacle);
		const socket = new WebSocket(url);
		sockets.set(id, socket);
		socket.on("open", () => app.emit("websocketOpen", { id, protocol: "" }));
		socket.on("message", (data) =>
			app.emit("websocketMessage", { id, type: "text", data: String(data) }),
		);
		socket.on("error", ({ message }) => fail(message));
		socket.on("close", (code) => {
			sockets.delete(id);
			app.emit("websocketClosed", { id, code, reason: "" });
		});
	}

	const state = () => ({
		type: device.online ? "wifi" : "none",
		isConnected: device.online,
		details: {},
	});

	return {
		setOnline(isOnline) {
			device.online = isOnline;
			if (!isOnline) dropConnections();
			app.emit("netInfo.networkStatusDidChange", state());
		},
		modules: {
			Networking: {
				sendRequest: device.platform === "ios" ? sendOnIos : send,
				abortRequest: (id) => requests.get(id)?.destroy(),
			},
			WebSocketModule: {
				connect,
				send: (text, id) => sockets.get(id)?.send(text),
				close: (_code, _reason, id) => sockets.get(id)?.close(),
			},
			RNCNetInfo: { getCurrentState: async () => state() },
		},
	};
}
