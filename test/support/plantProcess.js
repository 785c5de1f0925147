// Runs the test server for a parent process that cannot load it, and takes calls on its plant.
import { createPlant } from "./plant.js";
import { startServer } from "./server.js";

const starting = startServer();
const clients = new Map();
let plant;

async function call({ method, args }) {
	const server = await starting;
	if (method === "newPlant") return { ...(plant = await createPlant(server)), url: server.url };
	if (method === "setNetwork") return server.setNetwork(...args);
	// A signed-in client crosses as plain data, and is found again by its token.
	const result = await plant[method](
		...args.map((arg) => clients.get(arg?.token) ?? arg ?? undefined),
	);
	if (result?.token) clients.set(result.token, result);
	return result;
}

process.on("message", (message) =>
	call(message).then(
		(result) => process.send({ result }),
		(error) => process.send({ error: error.message }),
	),
);
process.on("disconnect", async () => (await starting).close());
