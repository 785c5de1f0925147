// The real server on a throwaway database, behind a switch that makes its network misbehave.
import { once } from "node:events";
import { createServer, request as forward } from "node:http";
import { connect } from "node:net";
import { APP_LEVEL_HEADER } from "../../rules/appLevel.js";
import { buildApp } from "../../server/app.js";
import { openDatabase } from "../../server/db/open.js";
import { CLUSTER_URL, newStorage } from "./storage.js";

const LOOPBACK = "127.0.0.1";
const isPage = ({ url }) => /^\/($|\?|app\b|_expo\/|assets\/|favicon)/.test(url);

/**
 * `faults.mode` is null, or what happens to each API request: "cut" (no connection), "fail" (503),
 * "hang" (no answer), "dropReply" (booked, but the answer is lost), "slow" (after `delayMs`), or
 * "oldApp" (it arrives as from an earlier app). It may be a function of the request. Pages are always served.
 */
function faultyProxy(port, faults) {
	function modeFor(request) {
		if (faults.outOfReach.has(request.headers.cookie)) return "cut";
		return typeof faults.mode === "function" ? faults.mode(request) : faults.mode;
	}
	const proxy = createServer(async (request, response) => {
		const mode = isPage(request) ? null : modeFor(request);
		if (mode === "cut") return request.socket.destroy();
		if (mode === "hang") return;
		if (mode === "fail") return response.writeHead(503).end();
		if (mode === "slow") await new Promise((resolve) => setTimeout(resolve, faults.delayMs));
		const { method, url: path, headers } = request;
		if (mode === "oldApp") headers[APP_LEVEL_HEADER] -= 1;
		const upstream = forward({ host: LOOPBACK, port, method, path, headers }, (answer) => {
			if (mode !== "dropReply")
				return answer.pipe(response.writeHead(answer.statusCode, answer.headers));
			answer.resume();
			request.socket.destroy();
		});
		request.pipe(upstream.on("error", () => request.socket.destroy()));
	});
	proxy.on("upgrade", (request, socket) => {
		if (modeFor(request) && modeFor(request) !== "slow") return socket.destroy();
		const upstream = connect(port, LOOPBACK);
		const headers = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}\r\n`);
		upstream.write(`GET ${request.url} HTTP/1.1\r\n${headers.join("")}\r\n`);
		for (const [from, to] of [
			[socket, upstream],
			[upstream, socket],
		]) {
			from
				.on("error", () => to.destroy())
				.on("close", () => to.destroy())
				.pipe(to);
		}
		faults.sockets.set(socket, request.headers.cookie);
	});
	return proxy;
}

/**
 * `url` goes through the switch, as a device does. `directUrl` always reaches the server.
 * The database is `storage`, or else a new one: in the test cluster if there is one, or in memory.
 */
export async function startServer({ storage, ...options } = {}) {
	const db = await openDatabase(storage ?? (CLUSTER_URL && (await newStorage())));
	const app = await buildApp({ db, logger: { level: "error" }, ...options });
	const directUrl = await app.listen({ host: LOOPBACK, port: 0 });
	const faults = { mode: null, delayMs: 2000, sockets: new Map(), outOfReach: new Set() };
	const proxy = faultyProxy(app.server.address().port, faults).listen(0, LOOPBACK);
	await once(proxy, "listening");

	function setNetwork(mode) {
		faults.mode = mode;
		if (mode !== "cut") return;
		for (const socket of faults.sockets.keys()) socket.destroy();
		faults.sockets.clear();
	}

	/** Cuts off, or lets back in, the one browser that sends this cookie. */
	function setReach(cookie, isInReach) {
		if (isInReach) return void faults.outOfReach.delete(cookie);
		faults.outOfReach.add(cookie);
		for (const [socket, owner] of faults.sockets) if (owner === cookie) socket.destroy();
	}

	return {
		app,
		db,
		directUrl,
		url: `http://${LOOPBACK}:${proxy.address().port}`,
		setNetwork,
		setReach,
		async close() {
			setNetwork("cut");
			proxy.close().closeAllConnections();
			await app.close();
			await db.destroy();
		},
	};
}
