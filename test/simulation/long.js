// The simulation at length: `node test/simulation/long.js [actions] [seed]`.
import { startServer } from "../support/server.js";
import { simulate } from "./simulate.js";

const [actions = 100_000, seed = 1] = process.argv.slice(2).map(Number);
const ACTIONS_A_SHIFT = 2000;

const shifts = Math.ceil(actions / ACTIONS_A_SHIFT);
function onShift(shift) {
	const seconds = Math.round(process.cpuUsage().user / 1e6);
	console.log(`Shift ${shift} of ${shifts} holds, after ${seconds} s of processor time.`);
}

const server = await startServer();
try {
	console.table(await simulate(server, { seed, actions, shifts, devices: 6, calm: 3, onShift }));
	console.log(`Each of ${actions} actions is accounted for, and the books equal the shelves.`);
} finally {
	await server.close();
}
