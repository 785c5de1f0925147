// The process that reads one workbook for workbookTable.js.
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import readExcelFile from "read-excel-file/node";
import { bestHeader, likeliestHeader } from "../../rules/files/header.js";
import { LIMITS } from "../../rules/limits.js";
import { Refusal } from "../../rules/refusal.js";
import { fileRefusals } from "../../rules/refusals/files.js";

const ERROR_CELL = /(<(?:\w+:)?c\s[^<>]*\bt=)"e"/g;

/** The workbook's parts without its pictures. No part unpacks to more than the size that it states. */
function unpack(bytes) {
	let total = 0;
	function filter({ name, size, originalSize }) {
		if (!/\.(xml|rels)$/.test(name)) return false;
		total += Math.max(size, originalSize);
		if (total > LIMITS.workbookBytes) throw fileRefusals.workbookTooLarge();
		return true;
	}
	return unzipSync(bytes, { filter });
}

/** The library reads #N/A as an empty cell, which would give a lot no expiry. As text it is refused. */
function withErrorsAsText(parts) {
	for (const [name, part] of Object.entries(parts)) {
		if (!Buffer.from(part.buffer, part.byteOffset, part.length).includes('t="e"')) continue;
		parts[name] = strToU8(strFromU8(part).replace(ERROR_CELL, '$1"str"'));
	}
	return zipSync(parts, { level: 0 });
}

const toCell = (value) => (typeof value === "boolean" ? String(value) : (value ?? ""));

function rowsUnder({ row: headerRow, positions, data }) {
	const wanted = positions.flat();
	const rows = [];
	for (let index = headerRow; index < data.length; index++) {
		const cells = wanted.map((position) => toCell(data[index][position]));
		if (cells.some((cell) => cell !== "")) rows.push({ row: index + 1, cells });
	}
	return rows;
}

/** The table is on the sheet whose header names the most columns. */
async function readTable({ bytes, columns }) {
	const sheets = await readExcelFile(withErrorsAsText(unpack(bytes)));
	const headers = sheets.map((sheet) => ({ ...sheet, ...likeliestHeader(sheet.data, columns) }));
	const best = bestHeader(headers);
	const { data, sheet, ...header } = best;
	if (header.found === 0) return { header };
	const rivals = headers.filter(({ found }) => found === header.found);
	if (rivals.length > 1) throw fileRefusals.sheetsAlike(rivals.map((rival) => rival.sheet));
	const others = headers.filter((other) => other !== best && other.data.length > 0);
	return { header, rows: rowsUnder(best), ignoredSheets: others.map((other) => other.sheet) };
}

function toAnswer(error) {
	const refusal = error instanceof Refusal ? error : fileRefusals.notAWorkbook();
	return { refusal: { status: refusal.status, ...refusal.toJSON() } };
}

process.once("message", async (question) =>
	process.send(await readTable(question).catch(toAnswer)),
);
