// Refusals that only a device can give.
import { catalogue } from "../refusal.js";

export const deviceRefusals = catalogue({
	unreachable: {
		status: 503,
		text: "The server cannot be reached. Check the Wi-Fi, then try again",
	},
	serverFailed: { status: 500, text: "The server failed. Try again" },
	storeFull: { text: "Not saved: this device's storage is full. Connect to send what is waiting" },
	queueTooNew: {
		text: "A newer version of the app left work on this device. Update the app to send it",
	},
	noScanHere: { text: "Finish or close this step before scanning" },
	unexpected: { text: (cause) => `Something went wrong: ${cause}` },
});
