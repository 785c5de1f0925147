// The native modules of React Native and of the community's libraries.
import { moduleRegistry } from "./standIns.js";
import { asyncStorage } from "./storage.js";

const constants = (values) => ({ getConstants: () => values });
const DEFAULT_ANSWERS = { getConstants: {}, install: true };

export const dimensionsOf = ({ screen, fontScale }) => {
	const size = { ...screen, scale: 2, fontScale };
	return { window: size, screen: size };
};

export function turboModules(app, device, network) {
	const system =
		device.platform === "ios"
			? { osVersion: "18.0", interfaceIdiom: "phone" }
			: { Version: device.apiLevel };

	/** Hears of uncaught errors and of console.error. Feature flags keep their defaults, and say so. */
	function reportException({ message, stack }) {
		if (/feature flag/.test(message) || device.expectedError?.test(message)) return;
		const frames = stack.map(
			({ file, lineNumber, column }) => `${file}:${lineNumber}:${column + 1}`,
		);
		app.errors.push([message, ...frames].join("\n    at "));
	}

	const known = {
		...network.modules,
		PlatformConstants: constants({
			...system,
			reactNativeVersion: { major: 0, minor: 86, patch: 0 },
		}),
		DeviceInfo: constants({ Dimensions: dimensionsOf(device) }),
		SourceCode: constants({ scriptURL: "file:///app/main.jsbundle" }),
		AppState: constants({ initialAppState: "active" }),
		NativeDOMCxx: { linkRootNode: () => ({}) },
		NativeMicrotasksCxx: { queueMicrotask: (job) => queueMicrotask(() => app.run(job)) },
		ExceptionsManager: { reportException },
		RNCAsyncStorage: asyncStorage(app, device),
	};
	return moduleRegistry(device, known, (method) => () => DEFAULT_ANSWERS[method]);
}
