// A browser's camera. expo-camera would fetch its decoder from a CDN, so it gets our own copy.
import { Asset } from "expo-asset";
import { boxAround, centreOf } from "../scanning/cameraTarget";

/** The frame that was decoded last: its size, and its codes that are yet to be placed. */
let frame = { codes: [] };

export async function prepareDecoder() {
	const { BarcodeDetector, prepareZXingModule } = await import("barcode-detector/ponyfill");
	const wasm = Asset.fromModule(require("zxing-wasm/reader/zxing_reader.wasm")).uri;
	await prepareZXingModule({
		overrides: { locateFile: () => wasm },
		equalityFn: () => true,
		fireImmediately: true,
	});
	globalThis.BarcodeDetector = class extends BarcodeDetector {
		async detect(image) {
			const codes = await super.detect(image);
			frame = { width: image.width, height: image.height, codes: [...codes] };
			return codes;
		}
	};
}

/**
 * Here expo-camera's corners mix up width and height, and ignore that the video is cropped to cover
 * the preview. So they come from the decoder, each once, since two labels may hold the same code.
 */
export function boxInPreview({ data }, preview) {
	const index = frame.codes.findIndex(({ rawValue }) => rawValue === data);
	if (index < 0) return null;
	const [{ cornerPoints }] = frame.codes.splice(index, 1);
	const scale = Math.max(preview.width / frame.width, preview.height / frame.height);
	return boxAround(cornerPoints, centreOf(frame), scale);
}

export const cameraProblem = () => (window.isSecureContext ? null : "The camera needs HTTPS");

/** A page cannot open the browser's settings, so it says where they are. */
export const PERMISSION_HELP = {
	detail: "Allow the camera in this site's settings, beside the address bar",
};
