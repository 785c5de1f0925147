// Tells devices that something changed, so that they fetch it. The socket carries no data.
import { Server } from "socket.io";
import * as z from "zod";
import { Refusal } from "../../rules/refusal.js";
import { actorOfToken, hashToken, validAmong } from "../auth/tokens.js";
import { startRelay } from "./relay.js";

const COALESCE_MS = 200;
const topicsSchema = z.array(z.string().max(100)).max(20);

async function admit(app, socket, next) {
	const { token } = socket.handshake.auth;
	try {
		const { companyId } = await actorOfToken(app.db, token);
		socket.data = { companyId, tokenHash: hashToken(token) };
		next();
	} catch (error) {
		// A bad token is refused, which ends the device's tries. If the database failed, the connection
		// is just closed, so that the device connects again.
		if (error instanceof Refusal) next(error);
		else socket.conn.close();
	}
}

function watch(socket, topics) {
	for (const room of socket.rooms) if (room !== socket.id) socket.leave(room);
	const wanted = topicsSchema.safeParse(topics).data ?? [];
	socket.join(wanted.map((topic) => `${socket.data.companyId}/${topic}`));
}

export function startHints(app, databaseUrl) {
	const io = new Server(app.server, { serveClient: false, maxHttpBufferSize: 10_000 });
	const rooms = new Set();
	const tell = (changed) => io.to(changed).emit("changed");
	let timer = null;
	let relay = null;

	io.use((socket, next) => admit(app, socket, next));
	io.on("connection", (socket) => socket.on("watch", (topics) => watch(socket, topics)));

	app.addHook("onReady", async () => {
		if (databaseUrl) relay = startRelay(app, databaseUrl, tell);
	});
	app.addHook("preClose", async () => {
		io.engine.close();
	});
	app.addHook("onClose", async () => {
		clearTimeout(timer);
		await relay?.close();
	});

	function flush() {
		tell([...rooms]);
		relay?.publish([...rooms]);
		rooms.clear();
		timer = null;
	}

	return {
		send(companyId, topics) {
			for (const topic of topics) rooms.add(`${companyId}/${topic}`);
			if (rooms.size > 0) timer ??= setTimeout(flush, COALESCE_MS);
		},

		/** Ends this process's sockets whose tokens no longer hold. */
		async dropRevoked() {
			const sockets = await io.local.fetchSockets();
			const valid = await validAmong(
				app.db,
				sockets.map(({ data }) => data.tokenHash),
			);
			for (const socket of sockets) if (!valid.has(socket.data.tokenHash)) socket.disconnect(true);
		},
	};
}
