// How each state of a production order looks and reads.

export const ORDER_STATES = {
	released: { label: "Released", tone: "amber", icon: "file-tray-outline" },
	accepted: { label: "Accepted", tone: "sky", icon: "hand-left-outline" },
	running: { label: "Running", tone: "emerald", icon: "play-outline" },
	paused: { label: "Paused", tone: "violet", icon: "pause-outline" },
	completed: { label: "Completed", tone: "slate", icon: "checkmark-done-outline" },
	cancelled: { label: "Cancelled", tone: "rose", icon: "close-outline" },
};

export const STEP_LABELS = {
	accept: "Accept",
	start: "Start",
	pause: "Pause",
	complete: "Complete",
	cancel: "Cancel",
};

/** The steps that an operator takes, with their icons. */
export const STEP_ICONS = {
	accept: "hand-left",
	start: "play",
	pause: "pause",
	complete: "checkmark-done",
};

export const REASONS = {
	pause: [
		"Break",
		"Shift change",
		"Waiting for material",
		"Machine fault",
		"Cleaning",
		"Quality check",
	],
	scrap: ["Damaged", "Out of spec", "Spilled", "Set-up waste"],
	correct: ["Keyed wrongly", "Counted again", "Weighed again", "Never recorded"],
	cancel: ["No longer needed", "Entered by mistake", "Material missing", "Batch spoiled"],
};
