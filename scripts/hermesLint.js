// ESLint rules that refuse what Hermes, the phone's JavaScript engine, lacks. Node and Chromium have
// most of it, so no test would fail. The lists follow the source of this release of Hermes.

export const HERMES_VERSION = "250829098.0.17";

const MISSING_GLOBALS = [
	"AsyncDisposableStack",
	"Atomics",
	"DisposableStack",
	"FinalizationRegistry",
	"Float16Array",
	"Iterator",
	"SharedArrayBuffer",
	"Temporal",
	"WebAssembly",
];

const MISSING_STATICS = {
	Array: ["fromAsync"],
	Intl: [
		"DisplayNames",
		"DurationFormat",
		"ListFormat",
		"Locale",
		"PluralRules",
		"RelativeTimeFormat",
		"Segmenter",
		"supportedValuesOf",
	],
	JSON: ["isRawJSON", "rawJSON"],
	Map: ["groupBy"],
	Math: ["f16round", "sumPrecise"],
	Object: ["groupBy"],
	RegExp: ["escape"],
	Uint8Array: ["fromBase64", "fromHex"],
};

const MISSING_METHODS = [
	"formatRange",
	"getOrInsert",
	"getOrInsertComputed",
	"toBase64",
	"toHex",
	"toSorted",
	"transferToFixedLength",
];

// Without types, an iterator is known only by the call that made it.
const ITERATOR_HELPER = [
	"MemberExpression[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]",
	"[object.callee.property.name=/^(entries|keys|matchAll|values)$/]",
	":not([object.callee.object.name='Object'])",
].join("");

const message = "Hermes, the phone's JavaScript engine, lacks this.";

export const hermesRules = {
	"no-restricted-globals": ["error", ...MISSING_GLOBALS.map((name) => ({ name, message }))],
	"no-restricted-properties": [
		"error",
		...Object.entries(MISSING_STATICS).flatMap(([object, properties]) =>
			properties.map((property) => ({ object, property, message })),
		),
		...MISSING_METHODS.map((property) => ({ property, message })),
	],
	"no-restricted-syntax": [
		"error",
		{ selector: ITERATOR_HELPER, message: `${message} Spread the iterator into an array first.` },
		{ selector: "Literal[regex.flags=/v/]", message },
	],
};
