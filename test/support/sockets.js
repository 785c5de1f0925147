// A device's socket for hints, as a test drives it.
import { setTimeout as sleep } from "node:timers/promises";
import { io } from "socket.io-client";

/** Connects until the test `t` ends, or rejects. `heard` collects every event with its data. */
export function openSocket(t, url, token, topics = ["catalogue"]) {
	const options = { transports: ["websocket"], forceNew: true, reconnection: false };
	const socket = io(url, { auth: { token }, ...options });
	t.after(() => socket.close());
	const heard = [];
	socket.onAny((...event) => heard.push(event)).emit("watch", topics);
	const ended = new Promise((resolve) => socket.on("disconnect", resolve));
	return new Promise((resolve, reject) => {
		socket.on("connect", () => resolve({ socket, heard, ended })).on("connect_error", reject);
	});
}

/** Makes changes until the listener hears of one, since nothing says when it has begun to watch. */
export async function changeUntilHeard({ heard }, change) {
	const before = heard.length;
	for (let tries = 0; heard.length === before; tries++) {
		if (tries === 100) throw new Error("No hint arrived");
		await change();
		await sleep(300);
	}
}
