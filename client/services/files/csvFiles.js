// Choosing a CSV file or a workbook, sending it, and saving a CSV file from the server.
import { getDocumentAsync } from "expo-document-picker";
import { LIMITS } from "../../../rules/limits";
import { generalRefusals } from "../../../rules/refusals/general";
import { device } from "../device";
import { readPicked, saveCsv } from "../device/paper";

const TIMEOUT_MS = 10 * 60_000;

/** A file comes as bytes, which keeps its byte-order mark. A refusal is still JSON. */
const bytesOrRefusal = (bytes, headers) =>
	/json/.test(headers["content-type"]) ? JSON.parse(new TextDecoder().decode(bytes)) : bytes;

export const csvFiles = {
	/** Gives `{id, name, bytes}`, or null. Any type can be chosen, as systems disagree on CSV's. */
	async choose() {
		const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
		if (!asset) return null;
		if (asset.size > LIMITS.csvBytes) {
			throw generalRefusals.tooLarge(`${LIMITS.csvBytes / 1024 / 1024} MB`);
		}
		return { id: device.newId(), name: asset.name, bytes: await readPicked(asset) };
	},

	/** A chosen file as the body of a request. `onProgress` gets the share that has been sent. */
	asUpload: ({ id, bytes }, onProgress) => ({
		id,
		request: {
			data: bytes,
			headers: { "content-type": "application/octet-stream" },
			timeout: TIMEOUT_MS,
			onUploadProgress: ({ progress = 1 }) => onProgress(progress),
		},
	}),

	async download(http, path, name, params) {
		const bytes = await http.get(path, {
			params,
			responseType: "arraybuffer",
			transformResponse: bytesOrRefusal,
			timeout: TIMEOUT_MS,
		});
		await saveCsv(name, new Uint8Array(bytes));
	},
};
