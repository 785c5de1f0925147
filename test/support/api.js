// A client of the REST API for tests and benchmarks.
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { request } from "node:http";

/** `send` gives `{status, body}`. The others give the body, and throw on a refusal. */
export function apiClient(url, token) {
	async function send(method, path, body) {
		const headers = {
			...(token && { authorization: `Bearer ${token}` }),
			...(body && { "content-type": "application/json" }),
		};
		const text = body && JSON.stringify({ clientOpId: randomUUID(), ...body });
		const [response] = await once(request(url + path, { method, headers }).end(text), "response");
		return {
			status: response.statusCode,
			body: JSON.parse(Buffer.concat(await response.toArray())),
		};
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
