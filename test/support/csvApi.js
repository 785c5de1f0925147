// Sends and fetches CSV files as a signed-in member.
import { randomUUID } from "node:crypto";
import Papa from "papaparse";

export function csvApi({ directUrl }, { token }) {
	const authorization = `Bearer ${token}`;

	/** `file` is text, bytes, or a list of lines. Gives `{status, body}`. */
	async function upload(kind, file, query) {
		const params = new URLSearchParams({ clientOpId: randomUUID(), ...query });
		const response = await fetch(`${directUrl}/imports/${kind}?${params}`, {
			method: "POST",
			headers: { authorization, "content-type": "text/csv" },
			body: Array.isArray(file) ? file.join("\n") : file,
		});
		return { status: response.status, body: await response.json() };
	}

	const download = (path) => fetch(directUrl + path, { headers: { authorization } });

	const exportText = async (kind) => (await download(`/exports/${kind}`)).text();

	return {
		upload,
		download,

		/** Gives the answer, and throws on a refusal. */
		async imports(...sent) {
			const { status, body } = await upload(...sent);
			if (status !== 200) throw new Error(`${status} ${body.message}`);
			return body;
		},

		/** The errors of a file that must be refused, each as `[row, column, message]`. */
		async errors(...sent) {
			const { status, body } = await upload(...sent);
			if (status !== 422) throw new Error(`${status} ${JSON.stringify(body)}`);
			return body.errors.map(({ row, column, message }) => [row, column, message]);
		},

		/** The lines of an export under its header. */
		exported: async (kind) => (await exportText(kind)).split("\r\n").slice(1, -1),

		/** The rows of an export, as objects by column. */
		exportedRows: async (kind) =>
			Papa.parse(await exportText(kind), { header: true, skipEmptyLines: true }).data,
	};
}
