// EAN, UPC and GTIN numbers, which differ only in their leading zeros.
import { fold } from "./text.js";

/** 11 digits are a UPC whose leading zero a spreadsheet has dropped. */
const GTIN = /^(\d{8}|\d{11,14})$/;

export const looksLikeGtin = (text) => GTIN.test(text);

/** The form in which two barcodes are equal: GTIN-14 for a GTIN, folded text for the rest. */
export function barcodeKey(barcode) {
	const text = fold(barcode);
	return looksLikeGtin(text) ? text.padStart(14, "0") : text;
}

export function hasRightCheckDigit(gtin) {
	const digits = [...gtin.padStart(14, "0")];
	return digits.reduce((sum, digit, i) => sum + digit * (i % 2 === 0 ? 3 : 1), 0) % 10 === 0;
}
