// How the states of picking orders and receipts look and read.

export const PICK_STATES = {
	open: { label: "Open", tone: "amber" },
	in_progress: { label: "In progress", tone: "sky" },
	done: { label: "Done", tone: "slate" },
};

export const RECEIPT_STATES = {
	pending: { label: "Pending", tone: "amber" },
	stored: { label: "Stored", tone: "slate" },
};
