// Containers and packages, and the work on them.
import { planTransfer, transferEnds } from "../../rules/stock/containers.js";
import { stockRefusals } from "../../rules/refusals/stock.js";
import * as field from "../../rules/schemas/fields.js";
import { containerSchema } from "../../rules/schemas/records.js";
import { withLateNews } from "../counts/lateNews.js";
import { writeRoute } from "../http/routes.js";
import { locations } from "../records/locations.js";
import { products } from "../records/products.js";
import { recordRoutes } from "../records/recordRoutes.js";
import { readRecord, requireInUse, requireRecord } from "../records/store.js";
import { bookMovements } from "../stock/ledger.js";
import { linesAt } from "../stock/lines.js";
import { containers } from "../stock/containers.js";
import { asItStood, moveContainer } from "../stock/nesting.js";

const TRANSFERS = {
	add: "Move loose stock at a container's location into it",
	remove: "Move stock out of a container, to lie loose at its location",
};

async function transfer(type, write, { params, body }) {
	const container = await asItStood(write, await requireRecord(write, containers, params.id));
	const product = await requireRecord(write, products, body.productId);
	const ends = transferEnds(type, container);
	const lines = await linesAt(write, { productId: product.id, ...ends.from });
	const { moves, shortfall } = planTransfer(product, lines, ends, body);
	await bookMovements(
		write,
		moves.map((move) => ({ ...move, type, shortfall })),
	);
	return container;
}

async function move(write, { params, body: { locationId, parentId } }) {
	if (!locationId && !parentId) throw stockRefusals.placeMissing();
	const container = await requireRecord(write, containers, params.id);
	await requireInUse(write, locations, [locationId]);
	await requireInUse(write, containers, [parentId]);
	await withLateNews(write, container.id, () =>
		moveContainer(write, container.id, { locationId, parentId }),
	);
	return container;
}

export function containerRoutes(app) {
	recordRoutes(app, containers, { path: "/containers", schema: containerSchema });
	const onContainer = {
		role: "handler",
		answer: (write, { id }) => readRecord(write, containers, id),
	};

	for (const [type, summary] of Object.entries(TRANSFERS)) {
		writeRoute(app, {
			...onContainer,
			path: `/containers/:id/${type}`,
			summary,
			body: {
				productId: field.id,
				lot: field.optionalLabel,
				serial: field.optionalLabel,
				qty: field.quantity,
				unitCode: field.name.nullish(),
				seenQty: field.quantity.nullish(),
			},
			run: (write, request) => transfer(type, write, request),
		});
	}

	writeRoute(app, {
		...onContainer,
		path: "/containers/:id/move",
		summary: "Move a container with all that it holds, to a location or into another",
		body: { locationId: field.id.nullish(), parentId: field.id.nullish() },
		run: move,
	});
}
