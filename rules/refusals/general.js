// Refusals about access, requests and records.
import { catalogue } from "../refusal.js";

const MOST_NAMED = 4;

function listText(names) {
	const named = names.slice(0, MOST_NAMED).join(", ");
	return names.length > MOST_NAMED ? `${named} and ${names.length - MOST_NAMED} more` : named;
}

export const generalRefusals = catalogue({
	malformed: { status: 400, text: (cause) => cause },
	notSignedIn: { status: 401, text: "Sign in to continue" },
	wrongCredentials: { status: 401, text: "Wrong e-mail or password" },
	noAccess: { status: 403, text: "No access to this company" },
	wrongPassword: { status: 403, text: "The current password is wrong" },
	roleMissing: { status: 403, text: (role) => `This needs the ${role} role` },
	companyNotFound: { status: 404, text: "Company not found" },
	notFound: { status: 404, stale: true, text: (noun) => `${noun} not found` },
	tooLarge: { status: 413, text: (limit) => `Too large: the limit is ${limit}` },
	workingSetInParts: {
		status: 413,
		text: "This plant's data is too large for one answer. Update the app, or ask with inParts=true",
	},
	appTooOld: { status: 426, text: "This app is too old for the server. Update the app" },
	tooManyTries: { status: 429, text: "Too many tries. Wait a few minutes, then try again" },
	opIdReused: { text: "This clientOpId was already used for another request" },
	idTaken: { text: "This id is already used by another entry" },
	duplicate: {
		text: ({ noun, field, value }) => `A ${noun} with ${field} ${value} already exists`,
	},
	archived: { stale: true, text: (name) => `${name} is archived` },
	lastSupervisor: { text: "The last active supervisor cannot be deactivated or demoted" },
	editedMeanwhile: { status: 409, text: (name) => `Someone else has changed ${name} meanwhile` },
	editsJoined: {
		status: 409,
		text: (name) => `Someone else has changed ${name}. Check the form, then save again`,
	},
	archiveInUse: {
		text: ({ name, uses }) => `${name} cannot be archived while it is in use: ${listText(uses)}`,
	},
	fixedByUse: {
		text: ({ name, uses }) =>
			`${name} is in use, so its base unit and tracking are fixed: ${listText(uses)}`,
	},
	ownComponent: { text: (sku) => `${sku} cannot be its own component` },
	barcodeTaken: {
		text: ({ barcode, sku, archived }) =>
			`Barcode ${barcode} already belongs to ${sku}${archived ? ", which is archived" : ""}`,
	},
	listedTwice: { text: (what) => `${what} is listed twice` },
	feedPlaceUnknown: {
		status: 409,
		text:
			"No movement has this id. If the server was restored from a backup, " +
			"go on from the last movement that it still has",
	},
	setUpClosed: { status: 403, text: "This set-up link is not valid, or has been used" },
	demoClosed: { status: 403, text: "This server does not offer a demo" },
	demoFull: { status: 429, text: "All demo places are taken. Try again another day" },
});
