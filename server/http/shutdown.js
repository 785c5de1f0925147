// Closing lets requests finish, but waits neither for idle connections nor for ever.

const GRACE_MS = 10_000;
const SWEEP_MS = 50;

export function drainOnClose(app) {
	app.addHook("preClose", async () => {
		const sweep = setInterval(() => app.server.closeIdleConnections(), SWEEP_MS).unref();
		const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
		app.server.once("close", () => {
			clearInterval(sweep);
			clearTimeout(deadline);
		});
	});
}
