// Writes small .xlsx files, with the kinds of cell that a spreadsheet saves.
import { strToU8, zipSync } from "fflate";

const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const OFFICE = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
const PACKAGE = "http://schemas.openxmlformats.org/package/2006/relationships";
const DAY_ZERO = Date.UTC(1899, 11, 30);
const STYLES = `<styleSheet ${MAIN}><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`;

const escaped = (text) => text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");

/** A value is text, a number, a Date, a boolean, or a failed formula as `{error: "#N/A"}`. */
function cellXml(value, address) {
	const cell = (attributes, content) => `<c r="${address}" ${attributes}>${content}</c>`;
	if (value === null) return "";
	if (value instanceof Date) return cell('s="1"', `<v>${(value - DAY_ZERO) / 86_400_000}</v>`);
	if (value.error) return cell('t="e"', `<f>NA()</f><v>${value.error}</v>`);
	if (typeof value === "string") return cell('t="inlineStr"', `<is><t>${escaped(value)}</t></is>`);
	return cell(typeof value === "boolean" ? 't="b"' : 't="n"', `<v>${Number(value)}</v>`);
}

const rowXml = (cells, index) =>
	`<row r="${index + 1}">${cells.map((value, i) => cellXml(value, `${String.fromCharCode(65 + i)}${index + 1}`)).join("")}</row>`;

const links = (targets) =>
	`<Relationships xmlns="${PACKAGE}">${targets.map(([type, target], i) => `<Relationship Id="r${i}" Type="${OFFICE}/${type}" Target="${target}"/>`).join("")}</Relationships>`;

/** `sheets` has each sheet's rows under its name, or the XML of those rows. */
export function workbookOf(sheets) {
	const names = Object.keys(sheets);
	const listed = names.map((name, i) => `<sheet name="${name}" sheetId="${i + 1}" r:id="r${i}"/>`);
	const parts = {
		"_rels/.rels": links([["officeDocument", "xl/workbook.xml"]]),
		"xl/workbook.xml": `<workbook ${MAIN} xmlns:r="${OFFICE}"><sheets>${listed.join("")}</sheets></workbook>`,
		"xl/_rels/workbook.xml.rels": links([
			...names.map((_name, i) => ["worksheet", `worksheets/sheet${i + 1}.xml`]),
			["styles", "styles.xml"],
		]),
		"xl/styles.xml": STYLES,
	};
	Object.values(sheets).forEach((rows, i) => {
		const data = Array.isArray(rows) ? rows.map(rowXml).join("") : rows;
		parts[`xl/worksheets/sheet${i + 1}.xml`] =
			`<worksheet ${MAIN}><sheetData>${data}</sheetData></worksheet>`;
	});
	const packed = Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]);
	return Buffer.from(zipSync(Object.fromEntries(packed), { level: 1 }));
}
