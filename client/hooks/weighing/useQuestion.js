// A question about what is on screen. It goes away by itself once a scan changes that.
import { useState } from "react";

/** Gives what was passed to `ask(details)`, or null, with `ask` and `close`. */
export function useQuestion(onScreen) {
	const [asked, setAsked] = useState(null);
	const about = JSON.stringify(onScreen);
	if (asked && asked.about !== about) setAsked(null);
	return {
		open: asked?.about === about ? asked.details : null,
		ask: (details = {}) => setAsked({ about, details }),
		close: () => setAsked(null),
	};
}
