// Refusals about scanned codes and weights.
import { catalogue } from "../refusal.js";

export const codeRefusals = catalogue({
	codeUnknown: { stale: true, text: "Code not recognised" },
	keyboardLayoutsDiffer: {
		stale: true,
		text: "Code not recognised: the scanner's keyboard layout is not this device's",
	},
	badgeOfOtherCompany: { text: (serverName) => `That badge is for the company ${serverName}` },
	codeUnexpected: { text: ({ noun, prompt = "" }) => `That is ${noun}. ${prompt}`.trim() },
	gs1CheckDigit: { text: (gtin) => `The check digit of ${gtin} is wrong. Scan it again` },
	gs1Date: { text: (date) => `The label's date ${date} does not exist` },
	scalePartMissing: { text: (part) => `The scale code has no ${part}` },
	scaleExtraPart: { text: "The scale code has more parts than scale, weight and unit" },
	scaleComma: { text: "The weight has a comma. Set the scale to use a decimal point" },
	scaleExponent: { text: "The weight has an exponent. Set the scale to plain digits" },
	scaleNotNumber: { text: (text) => `The weight "${text}" is not a number` },
	scaleUnit: { text: (unit) => `The scale's unit is "${unit}". Set it to kg or g` },
	weightNotPositive: { text: "The weight must be above 0" },
	weightTooLarge: { text: "The largest weight is 1,000,000,000 kg" },
	weightTwice: { status: 400, text: "Give a scale code or a typed weight, not both" },
	tareWithoutWeight: { status: 400, text: "A tare needs a weight" },
	tareTooHeavy: {
		text: ({ grossKg, tareKg }) => `The tare of ${tareKg} kg leaves nothing of ${grossKg} kg`,
	},
	notAVessel: {
		stale: true,
		text: ({ code, tareKg }) =>
			tareKg > 0 ? `${code} is not empty` : `${code} has no tare on record. Put it on the scale`,
	},
	weightNeedsQuantity: {
		text: (product) => `${product.name} has no unit weight, so enter its quantity too`,
	},
});
