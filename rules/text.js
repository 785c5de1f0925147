// How codes, SKUs, lots and names are compared.

/** Text that can go on a label, where `;` parts the fields. */
export const LABEL_TEXT = /^[^;\x00-\x1f\x7f]*$/;

/** The form in which two codes are equal: scanners and Caps Lock change case and add spaces. */
export const fold = (text) => (text ?? "").trim().toLowerCase();

export const sameText = (a, b) => fold(a) === fold(b);

/** Letters that Unicode does not take apart. The server stores searched text, so a change here needs a migration. */
const PLAIN_LETTERS = { ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l", đ: "d", ı: "i", ς: "σ" };
const NOT_PLAIN = new RegExp(`[\\u0300-\\u036f${Object.keys(PLAIN_LETTERS).join("")}]`, "g");

/** The form in which text is searched: folded, and without accents, so "grosse" finds "Größe". */
export const searchable = (text) =>
	fold(text?.normalize("NFD")).replace(NOT_PLAIN, (letter) => PLAIN_LETTERS[letter] ?? "");

export const searchWords = (query) => searchable(query).split(/\s+/).filter(Boolean);

export const plural = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

const withLength = (_all, digits) => String(digits.length).padStart(3, "0") + digits;

/** The form in which codes sort: MO-9 before MO-10. The server stores it, as it does searched text. */
export const sortable = (text) => fold(text).replace(/0*(\d+)/g, withLength);

export const ascending = (a, b) => (a < b ? -1 : a > b ? 1 : 0);

/** Sorts by a text of each item, as people read codes and names. */
export const sortedBy = (items, textOf = (text) => text) =>
	items
		.map((item) => [sortable(textOf(item)), item])
		.sort(([a], [b]) => ascending(a, b))
		.map(([, item]) => item);
