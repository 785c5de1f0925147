// What scanners add around a code.

const SYMBOLOGY_PREFIX = /^\][A-Za-z]\d/;

/** The code without surrounding spaces or a symbology prefix such as `]Q1`. */
export const cleanScan = (text) => text.trim().replace(SYMBOLOGY_PREFIX, "").trim();
