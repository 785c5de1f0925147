// QR codes as a camera meets them: read from a screenshot, or filmed for a fake video device.
import { writeFileSync } from "node:fs";
import jsQR from "jsqr";
import { PNG } from "pngjs";
import QRCode from "qrcode";

/** The text of the QR code in a picture of the locator's element. */
export async function readQr(locator) {
	const { data, width, height } = PNG.sync.read(await locator.screenshot());
	return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

/** Writes an upright YUV4MPEG video of one frame. `codes` are `{text, top}`, with `top` in pixels. */
export function filmQr(file, codes) {
	const width = 480;
	const height = 720;
	const left = 174;
	const scale = 4;
	const brightness = Buffer.alloc(width * height, 235);
	for (const { text, top } of codes) {
		const { modules } = QRCode.create(text);
		for (let y = 0; y < modules.size * scale; y++) {
			for (let x = 0; x < modules.size * scale; x++) {
				const isDark = modules.get(Math.floor(y / scale), Math.floor(x / scale));
				if (isDark) brightness[(top + y) * width + left + x] = 16;
			}
		}
	}
	const header = Buffer.from(`YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
	writeFileSync(file, Buffer.concat([header, brightness, Buffer.alloc((width * height) / 2, 128)]));
}
