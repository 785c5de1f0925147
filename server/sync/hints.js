// Tells devices that something changed, so that they fetch it. The socket carries no data.
import { Server } from "socket.io";
import * as z from "zod";
import { actorOfToken } from "../auth/tokens.js";

const COALESCE_MS = 200;
const topicsSchema = z.array(z.string().max(100)).max(20);

export function startHints(app) {
	const io = new Server(app.server, { serveClient: false, maxHttpBufferSize: 10_000 });
	const rooms = new Set();
	let timer = null;

	io.use((socket, next) => {
		actorOfToken(app.db, socket.handshake.auth.token).then((actor) => {
			socket.data.companyId = actor.companyId;
			next();
		}, next);
	});

	io.on("connection", (socket) => {
		socket.on("watch", (topics) => {
			for (const room of socket.rooms) if (room !== socket.id) socket.leave(room);
			const wanted = topicsSchema.safeParse(topics).data ?? [];
			socket.join(wanted.map((topic) => `${socket.data.companyId}/${topic}`));
		});
	});

	app.addHook("preClose", async () => {
		clearTimeout(timer);
		io.local.disconnectSockets(true);
		io.engine.close();
	});

	function flush() {
		io.to([...rooms]).emit("changed");
		rooms.clear();
		timer = null;
	}

	return {
		send(companyId, topics) {
			for (const topic of topics) rooms.add(`${companyId}/${topic}`);
			if (rooms.size > 0) timer ??= setTimeout(flush, COALESCE_MS);
		},
	};
}
