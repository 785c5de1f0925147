// Printing a page, and handing over or reading a file, on a phone.
import { File, Paths } from "expo-file-system";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

/** `size` is the page's `{width, height}` in points, which iOS needs for a label roll. */
export async function printPage(html, size) {
	try {
		await printAsync({ html, ...size });
	} catch (error) {
		// This is how iOS reports a tap on Cancel. A printer's fault has another code.
		if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
	}
}

/** `content` is text or a Uint8Array. */
export async function saveCsv(name, content) {
	const file = new File(Paths.cache, name.replace(/[^\w.-]/g, "_"));
	file.write(content);
	await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}

/** The ArrayBuffer of a file from the document picker. */
export const readPicked = ({ uri }) => new File(uri).arrayBuffer();
