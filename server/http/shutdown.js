// Closing lets requests finish, but waits neither for idle connections nor for ever.

const GRACE_MS = 10_000;
const SWEEP_MS = 50;

export function drainOnClose(app) {
	const { server } = app;
	const sockets = new Set();
	const track = (socket) => sockets.add(socket.once("close", () => sockets.delete(socket)));
	server.on("connection", track).on("secureConnection", track);

	function closeIdle() {
		server.closeIdleConnections();
		// Browsers open spare connections, which Node does not count as idle.
		for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
	}

	app.addHook("preClose", async () => {
		const sweep = setInterval(closeIdle, SWEEP_MS).unref();
		const deadline = setTimeout(
			() => sockets.forEach((socket) => socket.destroy()),
			GRACE_MS,
		).unref();
		server.once("close", () => {
			clearInterval(sweep);
			clearTimeout(deadline);
		});
	});
}
