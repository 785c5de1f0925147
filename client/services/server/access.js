// The calls that come before a session.
import { createHttp } from "./http.js";

const open = (address) => createHttp({ address });

/** A typed address is https unless it says `http://`. */
export function normalAddress(typed) {
	const text = typed.trim().replace(/\/+$/, "");
	return /^https?:\/\//i.test(text) ? text : `https://${text}`;
}

export const access = {
	findCompany: (address, serverName) =>
		open(address).get(`/companies/by-server-name/${encodeURIComponent(serverName)}`),

	setUp: (address, details) => open(address).post("/set-up", details),

	requestDemo: (address) => open(address).post("/demo-requests", {}),

	/** Gives the session, which is tied to the address that issued its token. */
	async signIn(address, credentials) {
		const { token, user, company, memberships, now } = await open(address).post(
			"/auth/sign-in",
			credentials,
		);
		const [{ roles }] = memberships;
		return { address, token, user, company, roles, clockOffset: Date.parse(now) - Date.now() };
	},
};

/** The QR code that connects a phone. It is also a link that opens the web client. */
export const connectCode = (address, serverName) => `${address}/app/server?company=${serverName}`;

export function readConnectCode(text) {
	const match = /^(https?:\/\/\S+)\/app\/server\?company=([a-z0-9-]+)$/i.exec(text);
	return match && { address: match[1].toLowerCase(), serverName: match[2].toLowerCase() };
}
