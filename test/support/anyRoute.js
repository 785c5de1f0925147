// Sends a valid request to any route of the OpenAPI document, about a furnished plant's records.
import { firstPageOf } from "../../server/sync/pages.js";
import { sampleRequest } from "./openApi.js";

/** Fields that a schema leaves optional, but without which the route would not look at its ids. */
const ALSO_SENT = {
	"POST /stock-adjustments": ["locationId"],
	"POST /containers/{id}/move": ["locationId"],
	"POST /production-orders/{id}/component-uses": ["locationId", ["qty", 1]],
	"POST /production-orders/{id}/output": [
		["addQty", 1],
		["store", true],
	],
	"POST /production-orders/bulk": [["action", "complete"]],
	"GET /working-set/pages": [
		["page", firstPageOf({ name: "products", filter: 0, since: null }, 0)],
	],
	"POST /lot-holds": ["lot"],
	"GET /recall": ["lot"],
	"POST /recall/hold": ["lot"],
	"POST /production-orders/{id}/component-uses/{useId}/return": [["qty", 1]],
	"POST /counts": ["locationIds"],
	"POST /counts/{id}/entries": ["locationId", ["qty", 1]],
	"POST /counts/{id}/missing": ["lines.locationId"],
	"POST /counts/{id}/remarks": ["locationId", ["note", "Damp"]],
	"POST /counts/{id}/recounts": ["lines.locationId"],
};

/** A line of a document is `id` in the document's body, and `lineId` elsewhere. */
export const idAt = (plant, route, trail) =>
	plant.valueOf(route, trail === "body.lines.id" ? "lineId" : trail.split(".").at(-1));

function alsoSent(plant, route) {
	const place = route.method === "GET" ? "query" : "body";
	const entry = ([name, value]) => [`${place}.${name}`, value ?? idAt(plant, route, name)];
	return Object.fromEntries((ALSO_SENT[route.name] ?? []).map((field) => entry([field].flat())));
}

/** `given` sets fields by their trails. Gives `{status, text}`. */
export async function sendSample(server, plant, route, { token = plant.token, given = {} } = {}) {
	const { method } = route;
	const { url, body } = sampleRequest(route, {
		given: { ...(!given["body.parentId"] && alsoSent(plant, route)), ...given },
		valueOf: (name) => plant.valueOf(route, name),
	});
	const isUpload = method === "POST" && url.includes("clientOpId");
	const response = await fetch(server.directUrl + url, {
		method,
		headers: {
			"content-type": isUpload ? "text/csv" : "application/json",
			...(token && { authorization: `Bearer ${token}` }),
		},
		body: isUpload ? "code\nNEW-1\n" : JSON.stringify(body),
	});
	return { status: response.status, text: await response.text() };
}
