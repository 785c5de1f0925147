// What a code that is scanned on the hub is, where its stock lies, and what can be done with it.
import { hidesExpected } from "../../../rules/counts/review.js";
import { coversLocation, coversProduct, isCountOpen } from "../../../rules/counts/scope.js";
import {
	holdOn,
	linesAt,
	linesAtLocation,
	locationIdOf,
	placeText,
} from "../../../rules/facts/stock.js";
import { meIn } from "../../../rules/facts/view.js";
import { isOpenLine } from "../../../rules/picking/order.js";
import { isUnderWay } from "../../../rules/production/order.js";
import { isPending } from "../../../rules/putaway/receipt.js";
import { total } from "../../../rules/quantities.js";
import { matchingLines } from "../../../rules/stock/lines.js";
import { LOT_ORDERS } from "../../../rules/stock/lotChoice.js";
import { sortedBy } from "../../../rules/text.js";
import { amountText, dotted, holdText, itemText, kgText } from "../../../rules/wording.js";

const MOST_OF_A_KIND = 3;

const link = (icon, title, ...to) => ({ icon, title, to });
const recordLink = (kind, { id }) =>
	link("create-outline", "Open in Admin", "Record", { kind, id });

const some = (table, test, nameOf = ({ number }) => number) =>
	sortedBy(
		table.all().filter((one) => !one.archived && test(one)),
		nameOf,
	).slice(0, MOST_OF_A_KIND);

/** A counter could otherwise read here what a blind count hides. */
export const isCountedBlind = (view, line) =>
	view.counts
		.all()
		.some(
			(count) =>
				isCountOpen(count) &&
				hidesExpected(count, meIn(view).roles) &&
				coversLocation(count, locationIdOf(view, line)) &&
				coversProduct(count, line.productId),
		);

const byName = (view, lines) =>
	sortedBy(lines, ({ productId }) => view.products.get(productId).name);

const moveLink = (view, locationId) =>
	link("swap-horizontal-outline", `Move from ${view.locations.get(locationId).code}`, "MoveStock", {
		locationId,
	});

/** The open work on this device that asks for these goods. Held ones can only be put away. */
function workLinks(view, goods, isHeld) {
	const has = (lines, isOpen = () => true) =>
		!isHeld && lines.some((line) => line.productId === goods.productId && isOpen(line));
	const isHere = (order) => order.workCenterId === meIn(view).workCenterId && isUnderWay(order);
	const linkTo =
		(icon, verb, route) =>
		({ id, number }) =>
			link(icon, `${verb} ${number}`, route, { id });
	return [
		...some(view.orders, (order) => isHere(order) && has(order.components)).map(
			linkTo("construct-outline", "Use in", "Order"),
		),
		...some(view.pickOrders, ({ lines }) => has(lines, isOpenLine)).map(
			linkTo("cart-outline", "Pick for", "Pick"),
		),
		...some(view.receipts, ({ lines }) => matchingLines(lines, goods).some(isPending)).map(
			linkTo("download-outline", "Put away on", "Receipt"),
		),
	];
}

function product(view, { product: record, lot, serial }) {
	const productId = record.id;
	const goods = { productId, ...(serial ? { serial } : lot && { lot }) };
	const lines = matchingLines(view.stockLines.by("product", productId), goods).sort(
		LOT_ORDERS.fefo,
	);
	const looseAt = [...new Set(lines.flatMap(({ locationId }) => locationId ?? []))];
	const hold = (serial && lines[0]?.hold) || holdOn(view, goods);
	const showsTotal = !lines.some((line) => isCountedBlind(view, line));
	return {
		title: itemText(record, goods),
		subtitle: dotted(
			`Product ${record.sku}`,
			showsTotal && `${amountText(record, total(lines))} in stock`,
		),
		warning: holdText({ hold }),
		lines,
		links: [
			...workLinks(view, goods, Boolean(hold)),
			...looseAt.slice(0, MOST_OF_A_KIND).map((id) => moveLink(view, id)),
			(lot || serial) && link("git-network-outline", "Recall or hold", "Recall", goods),
			recordLink("products", record),
		],
	};
}

function location(view, { location: record }) {
	const { id: locationId, code, zone } = record;
	const counts = some(
		view.counts,
		(count) => isCountOpen(count) && coversLocation(count, locationId),
		(count) => count.code,
	);
	return {
		title: code,
		subtitle: dotted("Location", zone),
		lines: byName(view, linesAtLocation(view, locationId)),
		links: [
			linesAt(view, { locationId }).length > 0 && moveLink(view, locationId),
			...counts.map(({ id, code: name }) =>
				link("clipboard-outline", `Count for ${name}`, "Shelf", { id, locationId }),
			),
			counts.length === 0 && link("clipboard-outline", "Count now", "Shelf", { locationId }),
			recordLink("locations", record),
		],
	};
}

const container = (view, { container: record }) => ({
	title: record.code,
	subtitle: dotted(
		record.kind === "package" ? "Package" : "Container",
		placeText(view, { containerId: record.parentId, locationId: record.locationId }),
	),
	lines: byName(view, linesAt(view, { containerId: record.id })),
	hint: "A handler can add to it, remove from it and move it.",
});

const KINDS = {
	container,
	location,
	product,
	workCenter: (_view, { workCenter }) => ({
		title: workCenter.name,
		subtitle: `Work center ${workCenter.code}`,
		hint: "An operator scans it to register there.",
	}),
	order: () => ({
		title: "Kanban card",
		subtitle: "Production order",
		hint: "An operator scans it at its work center.",
	}),
	scale: (_view, { scaleId, weightKg }) => ({
		title: kgText(weightKg),
		subtitle: `Reading of scale ${scaleId}`,
		hint: "To book a weight, scan it in a production order or a count.",
	}),
	badge: (_view, { email, serverName }) => ({
		title: email ?? serverName,
		subtitle: "Badge",
		hint: "It fills in Sign-in. Sign out first, in Settings.",
		links: [link("settings-outline", "Settings", "Settings")],
	}),
};

export const SCANNED_KINDS = Object.keys(KINDS);

/** `{title, subtitle, warning?, hint?, lines?, links}`. A link is `{icon, title, to: [route, params]}`. */
export function aboutScan(view, match) {
	const { links = [], ...about } = KINDS[match.kind](view, match);
	return { ...about, links: links.filter(Boolean) };
}
