// Listens for the server's hints that something changed.
import { io } from "socket.io-client";

/** `onHint` asks for a fetch, and `onLive(isLive)` follows the socket. */
export function listenForHints({ address, token }, { onHint, onLive }) {
	const socket = io(address, {
		auth: { token },
		transports: ["websocket"],
		forceNew: true,
		reconnectionDelayMax: 3000,
	});
	let topics = [];
	socket.on("changed", onHint);
	socket.on("connect", () => {
		socket.emit("watch", topics);
		onLive(true);
	});
	socket.on("disconnect", () => onLive(false));
	return {
		watch(wanted) {
			topics = wanted;
			if (socket.connected) socket.emit("watch", topics);
		},
		close: () => socket.off().close(),
	};
}
