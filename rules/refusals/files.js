// Refusals about imported files.
import { LIMITS } from "../limits.js";
import { catalogue } from "../refusal.js";
import { plural } from "../text.js";

const AS_TEXT = "Format the column as text, and enter the codes again";

const quoted = (text) => `"${text.length > 40 ? `${text.slice(0, 40)}…` : text}"`;

/** "Row 3, qty", or "The file" for a fault of the whole. */
export const cellText = ({ row, column }) =>
	row ? [`Row ${row}`, column].filter(Boolean).join(", ") : "The file";

function summary({ errors, more }) {
	const [first] = errors;
	const cause = first.row ? `${cellText(first)}: ${first.message}` : first.message;
	if (errors.length === 1) return `Nothing was imported. ${cause}`;
	const count = `${more ? "at least " : ""}${plural(errors.length, "error")}`;
	return `Nothing was imported: the file has ${count}. ${cause}`;
}

export const fileRefusals = catalogue({
	importRefused: { text: summary },
	tooManyRows: {
		status: 413,
		text: `Too large: the limit is ${LIMITS.csvRows.toLocaleString("en-US")} rows`,
	},
	workbookTooLarge: {
		status: 413,
		text:
			`Too large: the limit is ${LIMITS.workbookBytes / 1024 / 1024} MB for a workbook's cells, ` +
			"unpacked. Save the one sheet as CSV",
	},
	notUtf8: { text: 'The file is not UTF-8 text. Save it as "CSV UTF-8" or as .xlsx' },
	notAWorkbook: { text: "The file is not an .xlsx workbook, or it is damaged. Save it again" },
	sheetsAlike: {
		text: ([one, other]) =>
			`The sheets ${quoted(one)} and ${quoted(other)} both have these columns. Keep only one of them`,
	},
	headerMissing: { text: (names) => `No header row with the columns ${names.join(", ")}` },
	columnMissing: { text: (name) => `The column ${name} is missing` },
	columnTwice: {
		text: ({ name, titles }) => `${quoted(titles[0])} and ${quoted(titles[1])} both mean ${name}`,
	},
	quoteBroken: { text: 'A quote (") is not closed, or is followed by more text in its cell' },
	rowTooLong: { text: 'The row is too long, or a quote (") in it is not closed' },
	tooManyCells: {
		text: (delimiter) =>
			"The row has more cells than the header. Put quotes around a value that holds " +
			(delimiter === "\t" ? "a tab" : `"${delimiter}"`),
	},
	cellInvalid: { text: ({ name, cause }) => (/^[a-z]/.test(cause) ? `${name} ${cause}` : cause) },
	notANumber: { text: (text) => `${quoted(text)} is not a number` },
	notADate: { text: (text) => `${quoted(text)} is not a date. Write it as YYYY-MM-DD` },
	notUnits: { text: (text) => `${quoted(text)} is not a list of units, such as box=12;pallet=480` },
	turnedIntoDate: {
		text: (day) =>
			`A spreadsheet has turned this cell into the date ${day}. Format it as text, and enter it again`,
	},
	numberAmbiguous: {
		text: ({ text, possible }) =>
			`${quoted(text)} is ambiguous: it can mean ${possible.join(" or ")}. ` +
			"Choose the file's decimal mark, or write it without a thousands mark or with a fourth decimal",
	},
	percentAmbiguous: {
		text: (number) =>
			`${number} is ambiguous: it can mean ${number}% or ${Number((number * 100).toPrecision(12))}%. ` +
			"Format the column as text, and enter it again",
	},
	dateAmbiguous: {
		text: ({ text, possible }) =>
			`${quoted(text)} is ambiguous: it can mean ${possible.join(" or ")}. ` +
			"Choose the file's order of day and month, or write it as YYYY-MM-DD",
	},
	digitsLost: {
		text: (text) =>
			`A spreadsheet has turned this code into the number ${quoted(text)}. ${AS_TEXT}`,
	},
	zerosLost: {
		text: ({ text, known }) => `${text} looks like ${known} without its leading zeros. ${AS_TEXT}`,
	},
	formulaFailed: { text: (text) => `${text} is the error of a spreadsheet's formula` },
	totalRow: {
		text: (text) =>
			`This looks like a row of totals. Remove it, or write '${text} if that is a code`,
	},
	rowRepeated: { text: ({ what, row }) => `${what} is also in row ${row}` },
	rowsDiffer: { text: ({ column, value, row }) => `${column} is ${value} in row ${row}` },
	tooManyLines: { text: (name) => `${name} has more than ${LIMITS.bulkRecords} lines` },
	noSuchRecord: { text: ({ noun, value }) => `There is no ${noun} ${value}` },
	containerElsewhere: {
		text: ({ container, location }) =>
			`${container} is not at ${location}. Move it there first, or leave the location blank`,
	},
	expiryDiffers: {
		text: ({ lot, expiry, row }) => `Lot ${lot} has the expiry ${expiry} in row ${row}`,
	},
});
