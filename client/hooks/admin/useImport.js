// The steps of an import: choose a file, see what it would change, and import it.
import { useRef, useState } from "react";
import { csvFiles } from "../../services/files/csvFiles";
import { useWorkStore } from "../../src/stores/workStore";
import { useServerWrite } from "./useServer";

/** A file stays the kind that it was chosen as. */
const urlOf = (file) => `/imports/${file.kind}`;

/**
 * `step` is "choose", "checking", "refused", "checked", "importing" or "done". With it come the
 * `file`, the share `sent`, the dry run's `preview`, the import's `result`, and any `error`.
 */
export function useImport(kind) {
	const write = useServerWrite();
	const [state, setState] = useState({ step: "choose" });
	const latest = useRef(null);

	/** Gives a way to change the new state, which does nothing once the user has moved on. */
	function begin(first) {
		latest.current = first;
		setState(first);
		return (changes) => latest.current === first && setState((now) => ({ ...now, ...changes }));
	}

	async function check(file, answers) {
		const update = begin({ step: "checking", file, answers, sent: 0 });
		const { request } = csvFiles.asUpload(file, (sent) => update({ sent }));
		const params = { ...answers, dryRun: true, clientOpId: file.id };
		try {
			const { http } = useWorkStore.getState();
			const preview = await http.request({ ...request, method: "POST", url: urlOf(file), params });
			update({ step: "checked", preview });
		} catch (error) {
			update({ step: "refused", error });
		}
	}

	const { file, answers, preview } = state;
	return {
		...state,
		reset: () => begin({ step: "choose" }),
		checkAgain: (more) => check(file, { ...answers, ...more }),

		async choose() {
			try {
				const chosen = await csvFiles.choose();
				if (chosen) await check({ ...chosen, kind }, {});
			} catch (error) {
				begin({ step: "choose", error });
			}
		},

		async confirm() {
			const update = begin({ step: "importing", file, answers, preview, sent: 0 });
			const upload = csvFiles.asUpload(file, (sent) => update({ sent }));
			try {
				const result = await write(urlOf(file), answers, "POST", upload);
				update({ step: "done", file: null, result });
			} catch (error) {
				update({ step: error.details?.errors ? "refused" : "checked", error });
			}
		},
	};
}
