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

/** Writes a YUV4MPEG video whose one frame shows the code. */
export function filmQr(file, text) {
	const [width, height, scale, margin] = [640, 480, 10, 80];
	const { modules } = QRCode.create(text);
	const brightness = Buffer.alloc(width * height).map((_, pixel) => {
		const [x, y] = [pixel % width, pixel / width].map((at) => Math.floor((at - margin) / scale));
		const isInside = [x, y].every((at) => at >= 0 && at < modules.size);
		return isInside && modules.get(y, x) ? 16 : 235;
	});
	const header = Buffer.from(`YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
	writeFileSync(file, Buffer.concat([header, brightness, Buffer.alloc((width * height) / 2, 128)]));
}
