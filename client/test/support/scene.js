// Gives each test a fresh company on the real server, and a worker with a freshly installed app.
import { fork } from "node:child_process";
import { once } from "node:events";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { phoneWorker } from "./worker";

/** Gives `{plant, worker}`, which are set anew before each test. */
export function sceneForEachTest() {
	const scene = {};
	let server;

	async function call(method, ...args) {
		server.send({ method, args });
		const [{ result, error }] = await once(server, "message");
		if (error) throw new Error(error);
		return result;
	}

	beforeAll(() => {
		server = fork(require.resolve("../../../test/support/plantProcess.js"), { execArgv: [] });
	});
	beforeEach(async () => {
		await AsyncStorage.clear();
		const facts = await call("newPlant");
		scene.plant = new Proxy(facts, {
			get: (_, name) => facts[name] ?? ((...args) => call(name, ...args)),
		});
		scene.worker = phoneWorker(facts.url);
	});
	afterEach(() => scene.worker.quit());
	afterAll(() => {
		server.disconnect();
		return once(server, "exit");
	});
	return scene;
}
