// The table in an .xlsx workbook. readFile.js says what a table is.
import { fork } from "node:child_process";
import { checkHeader } from "../../rules/files/header.js";
import { Refusal } from "../../rules/refusal.js";
import { fileRefusals } from "../../rules/refusals/files.js";
import { inParts } from "./inParts.js";

const READER = new URL("./workbookReader.js", import.meta.url);

/** A small workbook can describe billions of cells. Only its own process may run out of memory. */
const READER_OPTIONS = {
	execArgv: ["--max-old-space-size=256"],
	timeout: 120_000,
	killSignal: "SIGKILL",
	serialization: "advanced",
	stdio: "ignore",
};

/** A workbook is a zip file. */
export const isWorkbook = (bytes) => bytes.toString("latin1", 0, 4) === "PK\x03\x04";

function askReader(question) {
	return new Promise((resolve, reject) => {
		const reader = fork(READER, READER_OPTIONS);
		reader.once("message", resolve).on("error", reject);
		reader.once("close", (code, signal) =>
			reject(signal ? fileRefusals.workbookTooLarge() : new Error(`${READER} ended with ${code}`)),
		);
		reader.send(question);
	});
}

export async function workbookTable(bytes, columns, faults) {
	const names = columns.map(({ name, aliases }) => ({ name, aliases }));
	const { refusal, header, rows, ignoredSheets } = await askReader({ bytes, columns: names });
	if (refusal?.status === 413) throw new Refusal(refusal);
	if (refusal) faults.add(null, null, refusal);
	faults.check();
	return {
		header: checkHeader(header, columns, faults),
		ignoredSheets,
		async eachRow(onRow) {
			for await (const part of inParts(rows)) for (const { row, cells } of part) onRow(row, cells);
		},
	};
}
