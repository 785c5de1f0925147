// A client of the REST API for tests.
import { randomUUID } from "node:crypto";

/** `send` gives `{status, body}`. The others give the body, and throw on a refusal. */
export function apiClient(url, token) {
	async function send(method, path, body) {
		const response = await fetch(url + path, {
			method,
			headers: {
				...(token && { authorization: `Bearer ${token}` }),
				...(body && { "content-type": "application/json" }),
			},
			body: body && JSON.stringify({ clientOpId: randomUUID(), ...body }),
		});
		return { status: response.status, body: await response.json() };
	}

	async function must(method, path, sent) {
		const { status, body } = await send(method, path, sent);
		if (status >= 400) throw new Error(`${method} ${path}: ${status} ${body.message}`);
		return body;
	}

	return {
		token,
		send,
		get: (path) => must("GET", path),
		post: (path, body = {}) => must("POST", path, body),
		patch: (path, body) => must("PATCH", path, body),
		list: async (path) =>
			(await must("GET", `${path}${path.includes("?") ? "&" : "?"}limit=1000`)).items,
		/** A POST that is expected to fail: gives `[status, message]`. */
		async refusal(path, sent = {}) {
			const { status, body } = await send("POST", path, sent);
			return [status, body.message];
		},
	};
}
