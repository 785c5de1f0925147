// A browser's camera. expo-camera would fetch its decoder from a CDN, so it gets our own copy.
import { Asset } from "expo-asset";

export async function prepareDecoder() {
	const { BarcodeDetector, prepareZXingModule } = await import("barcode-detector/ponyfill");
	const wasm = Asset.fromModule(require("zxing-wasm/reader/zxing_reader.wasm")).uri;
	await prepareZXingModule({
		overrides: { locateFile: () => wasm },
		equalityFn: () => true,
		fireImmediately: true,
	});
	globalThis.BarcodeDetector = BarcodeDetector;
}

export const cameraProblem = () => (window.isSecureContext ? null : "The camera needs HTTPS");

/** A page cannot open the browser's settings, so it says where they are. */
export const PERMISSION_HELP = {
	detail: "Allow the camera in this site's settings, beside the address bar",
};
