// How each state of a production order looks and reads.

export const ORDER_STATES = {
	released: { label: "Released", tone: "amber", icon: "file-tray-outline" },
	accepted: { label: "Accepted", tone: "sky", icon: "hand-left-outline" },
	running: { label: "Running", tone: "emerald", icon: "play-outline" },
	paused: { label: "Paused", tone: "violet", icon: "pause-outline" },
	completed: { label: "Completed", tone: "slate", icon: "checkmark-done-outline" },
	cancelled: { label: "Cancelled", tone: "rose", icon: "close-outline" },
};
