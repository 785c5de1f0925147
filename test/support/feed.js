// Reads the movement feed as an ERP does, keeping its place between calls.

export function feedReader(api, limit = 7) {
	let after = "";
	return {
		/** The movements since the last call. */
		async catchUp() {
			const read = [];
			for (;;) {
				const answer = await api.get(`/movement-feed?limit=${limit}&after=${after}`);
				after = answer.after;
				if (answer.items.length === 0) return read;
				read.push(...answer.items);
			}
		},
	};
}
