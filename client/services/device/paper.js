// Printing a page and handing over a file, on a phone.
import { File, Paths } from "expo-file-system";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

export const printPage = (html) => printAsync({ html });

export async function saveCsv(name, text) {
	const file = new File(Paths.cache, name.replace(/[^\w.-]/g, "_"));
	file.write(text);
	await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}
