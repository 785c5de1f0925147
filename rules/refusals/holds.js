// Refusals about quality holds.
import { catalogue } from "../refusal.js";
import { trackingText } from "../wording.js";

export const holdRefusals = catalogue({
	lotHeld: { stale: true, text: (held) => `${trackingText(held)} is on hold: ${held.reason}` },
	alreadyHeld: { text: (held) => `${trackingText(held)} is already on hold: ${held.reason}` },
	alreadyReleased: { text: (held) => `The hold on ${held.serial ?? held.lot} is already released` },
	nothingToHold: { text: (product) => `${product.name} has no lots or serials to hold` },
	lotOrSerial: { status: 400, text: "Name a lot or a serial" },
});
