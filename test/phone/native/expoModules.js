// What expo-modules-core installs as `globalThis.expo`. Sound, haptics and printing are only recorded.
import { randomFillSync, randomUUID } from "node:crypto";
import { moduleRegistry, withAnyMember } from "./standIns.js";

const CAMERA_PROPS = ["facing", "enableTorch", "barcodeScannerEnabled", "barcodeScannerSettings"];
const CAMERA_EVENTS = ["BarcodeScanned", "CameraReady", "MountError"];
const VIEWS = { ExpoCamera: { props: CAMERA_PROPS, events: CAMERA_EVENTS } };
const GRANTED = { granted: true, status: "granted", canAskAgain: true, expires: "never" };

const addListener = () => ({ remove() {} });

function Emitter() {}
Object.assign(Emitter.prototype, { addListener, removeAllListeners() {}, emit() {} });

function getViewConfig(module) {
	const { props = [], events = [] } = VIEWS[module] ?? {};
	const eventType = (name) => [`top${name}`, { registrationName: `on${name}` }];
	return {
		validAttributes: Object.fromEntries(props.map((name) => [name, true])),
		directEventTypes: Object.fromEntries(events.map(eventType)),
	};
}

/** A class such as AudioPlayer. A call on an instance is recorded with what it was made from. */
function sharedClass(device, module) {
	const madeFrom = new WeakMap();
	function Shared(...args) {
		madeFrom.set(this, args);
	}
	Shared.prototype = Object.create(
		withAnyMember(
			{ addListener },
			(method) =>
				async function (...args) {
					device.calls.push({ module, method, args, madeFrom: madeFrom.get(this) });
				},
		),
	);
	return Shared;
}

/** Files are Buffers in `device.files`, by their URI. */
function fileClass(app, device) {
	return class FileSystemFile {
		constructor(uri) {
			this.uri = uri;
		}
		validatePath() {}
		write(content) {
			device.files.set(this.uri, Buffer.from(content));
		}
		async bytes() {
			return app.global.Uint8Array.from(device.files.get(this.uri));
		}
	};
}

/** Gives the file that a test has laid out, or else is cancelled. */
function pickDocument(device) {
	const { name, content } = device.fileToPick ?? {};
	device.fileToPick = null;
	if (!name) return { canceled: true, assets: null };
	const uri = `file:///cache/DocumentPicker/${randomUUID()}`;
	device.files.set(uri, Buffer.from(content));
	return { canceled: false, assets: [{ name, uri, size: device.files.get(uri).length }] };
}

export function expoModules(app, device) {
	const known = {
		ExpoCamera: {
			getCameraPermissionsAsync: async () => GRANTED,
			requestCameraPermissionsAsync: async () => GRANTED,
		},
		ExpoCrypto: { getRandomValues: randomFillSync, randomUUID: () => randomUUID() },
		ExpoDocumentPicker: { getDocumentAsync: async () => pickDocument(device) },
		ExpoFontLoader: { getLoadedFonts: () => [] },
		ExponentConstants: { manifest: null },
		FileSystem: {
			cacheDirectory: "file:///cache/",
			FileSystemDirectory: fileClass(app, device),
			FileSystemFile: fileClass(app, device),
		},
	};
	function makeMember(name) {
		if (name === "addListener") return addListener;
		return /^[A-Z]/.test(name) ? sharedClass(device, name) : async () => {};
	}
	return {
		EventEmitter: Emitter,
		NativeModule: Emitter,
		SharedObject: Emitter,
		SharedRef: Emitter,
		uuidv4: () => randomUUID(),
		getViewConfig,
		modules: moduleRegistry(device, known, makeMember),
	};
}
