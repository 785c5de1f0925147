// Each figure of the report: its name, and how one order's part in it reads.
import {
	durationText,
	lateText,
	massText,
	outputText,
	scrapText,
	yieldText,
} from "../../services/today/words";

export const FIGURES = {
	output: {
		name: "Output",
		icon: "construct-outline",
		value: ({ output }) => outputText(output[0]),
	},
	yield: { name: "Yield", icon: "funnel-outline", value: yieldText, detail: massText },
	scrap: { name: "Scrap", icon: "trash-outline", value: ({ scrap }) => scrapText(scrap[0]) },
	paused: {
		name: "Paused",
		icon: "pause-outline",
		value: ({ pausedMs }) => durationText(pausedMs),
	},
	completed: { name: "Completed", value: ({ daysLate }) => lateText(daysLate) },
};
