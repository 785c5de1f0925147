// The simulation at length: `node test/simulation/long.js [actions] [seed]`.
import { startServer } from "../support/server.js";
import { simulate } from "./simulate.js";

const [actions = 100_000, seed = 1] = process.argv.slice(2).map(Number);
const server = await startServer();
try {
	console.table(await simulate(server, { seed, actions, devices: 6, calm: 3 }));
	console.log(`Each of ${actions} actions is accounted for, and the books equal the shelves.`);
} finally {
	await server.close();
}
