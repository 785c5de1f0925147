// Runs the app's release bundle in Node's `vm`. React Native's renderer, responder system and
// TextInput are the real ones, and native/ stands in for the other side.
import { readFileSync } from "node:fs";
import vm from "node:vm";
import { appProcess } from "./appProcess.js";
import { expoModules } from "./native/expoModules.js";
import { roughLayout } from "./native/layout.js";
import { network } from "./native/network.js";
import { runtimeScheduler } from "./native/scheduler.js";
import { turboModules } from "./native/turboModules.js";
import { mountedViews } from "./native/views.js";
import { phoneAround } from "./phone.js";

const scripts = new Map();

function scriptOf(bundle) {
	if (!scripts.has(bundle)) {
		scripts.set(bundle, new vm.Script(readFileSync(bundle, "utf8"), { filename: bundle }));
	}
	return scripts.get(bundle);
}

/** A handheld's hardware and what it holds. It outlives the app, and a test may change it. */
export const newDevice = (features) => ({
	platform: "android",
	apiLevel: 33,
	screen: { width: 360, height: 640 },
	/** The system's text size. The app has a setting of its own as well. */
	fontScale: 1,
	online: true,
	storage: new Map(),
	diskIsFull: false,
	files: new Map(),
	/** The `{name, content}` that the document picker gives next. */
	fileToPick: null,
	/** Each `{module, method, args}` that the app has asked of the native side. */
	calls: [],
	/** `{module: {method: function}}`, which replace the stand-ins' own answers. */
	answers: {},
	/** A RegExp for the one error that a test brings about on purpose. */
	expectedError: null,
	/** `(roots, screen) => (view) => frame`, which gives `onLayout` its figures. */
	layOut: roughLayout,
	...features,
});

function globalsFor(app, device, views, wifi) {
	const modules = turboModules(app, device, wifi);
	return {
		...app.timers,
		TextEncoder,
		// With the engine's own Promise, an unhandled rejection reaches Node, and fails the test.
		HermesInternal: { hasPromise: () => true },
		RN$Bridgeless: true,
		RN$registerCallableModule() {},
		RN$LegacyInterop_UIManager_getConstants: () => ({}),
		RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
		RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
		nativeLoggingHook() {},
		nativePerformanceNow: () => performance.now(),
		nativeRuntimeScheduler: runtimeScheduler(app),
		nativeFabricUIManager: views.manager,
		nativeModuleProxy: modules,
		__turboModuleProxy: (name) => modules[name],
		__nativeComponentRegistry__hasComponent: () => true,
		expo: expoModules(app, device),
	};
}

/** Starts the app on `device`, and gives the phone at its first screen. Boot again for a restart. */
export async function bootPhone(bundle, device = newDevice()) {
	const app = appProcess();
	const views = mountedViews(app, device);
	const wifi = network(app, device);
	const phone = phoneAround({ bundle, app, device, views, wifi });
	app.global = vm.createContext(vm.constants.DONT_CONTEXTIFY);
	Object.assign(app.global, globalsFor(app, device, views, wifi));
	app.run(() => {
		scriptOf(bundle).runInContext(app.global);
		app.global.RN$AppRegistry.runApplication("main", {
			rootTag: 1,
			initialProps: {},
			fabric: true,
		});
	});
	try {
		await phone.waitFor("first screen", () => phone.texts().length > 0);
		await phone.settle();
	} catch (error) {
		phone.stop();
		throw error;
	}
	return phone;
}
