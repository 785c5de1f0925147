// The HTTP client. Every failure becomes a Refusal whose message can be shown.
import { create } from "axios";
import { APP_LEVEL, APP_LEVEL_HEADER } from "../../../rules/appLevel.js";
import { Refusal } from "../../../rules/refusal.js";
import { deviceRefusals } from "../../../rules/refusals/device.js";

const TIMEOUT_MS = 15_000;

/** An answer that is not our server's own, such as a proxy's or a captive portal's, decides nothing. */
function toRefusal({ response }) {
	if (typeof response?.data?.code === "string") {
		return new Refusal({ ...response.data, status: response.status });
	}
	return response?.status === 500 ? deviceRefusals.serverFailed() : deviceRefusals.unreachable();
}

function bodyOf({ data, config, headers }) {
	const isJson = /json/.test(headers["content-type"]) && typeof data === "object";
	if (!isJson && !config.responseType) throw deviceRefusals.unreachable();
	return data;
}

/** A client for one server, whose calls give the answer's body. The token goes nowhere else. */
export function createHttp({ address, token, onUnauthorized }) {
	const http = create({
		baseURL: address,
		allowAbsoluteUrls: false,
		timeout: TIMEOUT_MS,
		headers: { [APP_LEVEL_HEADER]: APP_LEVEL, ...(token && { authorization: `Bearer ${token}` }) },
	});
	http.interceptors.response.use(bodyOf, (error) => {
		const refusal = toRefusal(error);
		if (refusal.status === 401) onUnauthorized?.();
		throw refusal;
	});
	return http;
}
