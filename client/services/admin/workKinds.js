// The records that give people work. kinds.js says what a kind is.
import { codeFor } from "../../../rules/codes.js";
import { productsIn } from "../../../rules/facts/view.js";
import { LIMITS } from "../../../rules/limits.js";
import { shortQty } from "../../../rules/picking/order.js";
import { isFinished } from "../../../rules/production/order.js";
import {
	exactQtyOf,
	lineIdOf,
	recipeLines,
	scaledLines,
} from "../../../rules/production/recipe.js";
import { outcomeOf } from "../../../rules/refusal.js";
import { orderRefusals } from "../../../rules/refusals/orders.js";
import { countSchema } from "../../../rules/schemas/counts.js";
import { productionOrderSchema } from "../../../rules/schemas/records.js";
import { pickOrderSchema, receiptSchema } from "../../../rules/schemas/warehouse.js";
import { plural, sortedBy } from "../../../rules/text.js";
import { readTypedNumber } from "../../../rules/typed.js";
import { takesWholeNumbers } from "../../../rules/units/table.js";
import { amountText, dotted } from "../../../rules/wording.js";
import { ORDER_STATES } from "../../constants/orderStates.js";
import { PICK_STATES, RECEIPT_STATES } from "../../constants/warehouseStates.js";
import {
	componentsField,
	locationField,
	PRODUCT_FIELD,
	productOf,
	quantityField,
	TRACKING_FIELDS,
} from "../forms/fields.js";
import { DECIMAL_MARK } from "../forms/values.js";
import { lateText, ORDER_COLUMNS } from "./orderColumns.js";
import { pickProgress } from "./pickProgress.js";
import { receiptProgress } from "./receiptProgress.js";

export const ARCHIVED_TAB = { label: "Archived", params: { archived: true } };

const NUMBER_FIELD = { name: "number", label: "Number", input: { autoCapitalize: "characters" } };
const MOST_ZONES_OFFERED = 12;
const COUNT_STATES = {
	open: { label: "Open", tone: "amber" },
	posted: { label: "Posted", tone: "slate" },
};

const statusTabs = (open, finished) => [
	{ label: "Open", params: { status: open } },
	{ label: "Finished", params: { status: finished } },
	ARCHIVED_TAB,
];

const partnerField = (label) => ({
	name: "partner",
	label,
	optional: true,
	input: { autoCapitalize: "words" },
});

const linesField = (...own) => ({
	name: "lines",
	label: "Lines",
	type: "lines",
	noun: "line",
	initial: [{}],
	fields: [PRODUCT_FIELD, quantityField(), ...own],
});

/** The screen on which the floor works on it, while this device holds it. */
const floorLink = (route, table, title) => (record, _session, view) =>
	!record.archived && view[table].get(record.id)
		? [{ title, icon: "open-outline", to: [route, { id: record.id }] }]
		: [];

function goodsText(item, qty, view) {
	const product = productOf(item, view);
	return product && `${amountText(product, qty)} ${product.name}`;
}

const planText = (order, view) => goodsText(order, order.plannedQty, view);

function componentsHint(order, view) {
	const product = productOf(order, view);
	if (order.components.length > 0)
		return "For the whole order. A quantity that you leave alone follows a new plan. The tolerance is 2% unless set.";
	if (!product) return "With none listed, they come from the product's recipe.";
	if (!product.recipe)
		return `${product.name} has no recipe. With none listed, the order takes any.`;
	const { perQty, components } = product.recipe;
	const parts = components.map((component) => goodsText(component, component.qtyBase, view));
	return `From the recipe. For ${amountText(product, perQty)}: ${parts.join("; ")}.`;
}

function linesFromRecipe(order, view) {
	const product = productOf(order, view) ?? {};
	const scaled = () => recipeLines(product, order.plannedQty, (id) => view.products.get(id));
	return outcomeOf(scaled).value ?? [];
}

/** Components that came from the recipe are left out, so that they follow a new quantity. */
function withOwnComponents({ components, ...order }, view) {
	const isFromRecipe = JSON.stringify(linesFromRecipe(order, view)) === JSON.stringify(components);
	return isFromRecipe ? order : { ...order, components };
}

const listedQty = (line, view) =>
	takesWholeNumbers(productOf(line, view)) ? line.qtyBase : exactQtyOf(line);

/** The server takes the lines that come with a new plan as they are, so those left alone are scaled here. */
function followingPlan({ components, plannedQty }, order, view) {
	const scaled = scaledLines(order.components, order.plannedQty, plannedQty, productsIn(view));
	return components.map((line) => {
		const index = order.components.findIndex((old) => lineIdOf(old) === lineIdOf(line));
		const old = order.components[index];
		const isLeftAlone = old && [old.qtyBase, exactQtyOf(old)].includes(line.qtyBase);
		return isLeftAlone ? { ...line, qtyBase: listedQty(scaled[index], view) } : line;
	});
}

/** A line that is added joins those of the recipe, which the form then has to list. */
function impliedComponents(values, view) {
	const typed = outcomeOf(() => readTypedNumber(values.plannedQty, DECIMAL_MARK)).value;
	const plannedQty = typed || productOf(values, view)?.recipe?.perQty;
	return linesFromRecipe({ ...values, plannedQty }, view).map((line) => ({
		...line,
		qtyBase: listedQty(line, view),
	}));
}

const productionOrders = {
	noun: "production order",
	keyField: "number",
	table: "orders",
	scanned: "order",
	importable: true,
	purpose: "A new order is released to its work center at once.",
	tabs: statusTabs("released,accepted,running,paused", "completed,cancelled"),
	schema: productionOrderSchema,
	fields: [
		NUMBER_FIELD,
		{ name: "workCenterId", label: "Work center", type: "ref", table: "workCenters" },
		PRODUCT_FIELD,
		quantityField("plannedQty", "Planned quantity"),
		{ name: "dueDate", label: "Due date", type: "day", optional: true },
		locationField("outputLocationId", "Output location", {
			optional: true,
			hint: "The work center's, unless you choose one.",
		}),
		{ ...componentsField(componentsHint), implied: impliedComponents },
	],
	finish: (input) => (input.components.length > 0 ? input : { ...input, components: null }),
	toForm: withOwnComponents,
	toPatch(edited, { components }, order, view) {
		if (edited.plannedQty && edited.components && !edited.productId) {
			return { ...edited, components: followingPlan(edited, order, view) };
		}
		// An order that is older than its product's recipe takes it now, as its form says.
		const listsNone = order.components.length === 0 && !isFinished(order);
		// With a new product, the server drops any components that are not sent again.
		return listsNone || edited.productId ? { ...edited, components } : edited;
	},
	whyKept: (order) => !isFinished(order) && orderRefusals.archiveUnfinished().message,
	copy: ({ dueDate, ...order }, view) => withOwnComponents(order, view),
	carried: ({ workCenterId, dueDate }) => ({ workCenterId, dueDate }),
	links: ({ id }) => [{ title: "Open order", icon: "open-outline", to: ["Order", { id }] }],
	columns: ORDER_COLUMNS,
	describe(order, view, now) {
		const product = productOf(order, view);
		const late = lateText(order, view, now);
		return {
			title: order.number,
			detail: dotted(
				planText(order, view),
				product && order.producedQty > 0 && `${amountText(product, order.producedQty)} made`,
				view.workCenters.get(order.workCenterId)?.name,
				late ? `${late} late` : order.dueDate && `due ${order.dueDate}`,
			),
			state: ORDER_STATES[order.status],
		};
	},
	label: (order, view) => ({
		code: order.kanbanCode,
		title: order.number,
		detail: planText(order, view),
	}),
};

const documentKind = ({ name, states, remark, ...kind }) => ({
	noun: name.toLowerCase(),
	importable: true,
	keyField: "number",
	describe: ({ number, partner, lines, status }) => ({
		title: number,
		detail: dotted(partner, plural(lines.length, "line"), remark?.(lines)),
		state: states[status],
	}),
	label: ({ id, number }) => ({ code: codeFor(kind.scanned, id), title: number, detail: name }),
	...kind,
});

/** The server sends the lines along the route, each at its suggested location. */
const asPlanned = (order) => ({
	...order,
	lines: [...order.lines]
		.sort((a, b) => a.position - b.position)
		.map((line) => ({ ...line, locationId: line.plannedLocationId })),
});

const pickOrders = documentKind({
	name: "Pick order",
	table: "pickOrders",
	scanned: "pickOrder",
	states: PICK_STATES,
	purpose: "List what a picker should fetch.",
	tabs: statusTabs("open,in_progress", "done"),
	schema: pickOrderSchema,
	fields: [
		NUMBER_FIELD,
		partnerField("Customer"),
		linesField(locationField("locationId", "Only from", { optional: true })),
	],
	toForm: asPlanned,
	progress: pickProgress,
	remark(lines) {
		const short = lines.filter((line) => shortQty(line) > 0).length;
		return short > 0 && `${short} closed short`;
	},
	links: floorLink("Pick", "pickOrders", "Open picking"),
});

const receipts = documentKind({
	name: "Receipt",
	table: "receipts",
	scanned: "receipt",
	states: RECEIPT_STATES,
	purpose: "List what has arrived. It enters stock when a handler stores it.",
	tabs: statusTabs("pending", "stored"),
	schema: receiptSchema,
	fields: [
		NUMBER_FIELD,
		partnerField("Supplier"),
		linesField(locationField("targetLocationId", "Target location"), ...TRACKING_FIELDS),
	],
	progress: receiptProgress,
	links: floorLink("Receipt", "receipts", "Open put-away"),
});

/** Whole zones, and all locations, to add to a count at once. */
function locationSets(view) {
	const inUse = view.locations.all().filter(({ archived }) => !archived);
	const setOf = (title, locations) => ({ title, ids: locations.map(({ id }) => id) });
	const zones = sortedBy([...new Set(inUse.map(({ zone }) => zone))].filter(Boolean));
	const ofZone = (name) =>
		setOf(
			`Zone ${name}`,
			inUse.filter(({ zone }) => zone === name),
		);
	const sets = [...zones.slice(0, MOST_ZONES_OFFERED).map(ofZone), setOf("All locations", inUse)];
	return sets.filter(({ ids }) => ids.length > 1 && ids.length <= LIMITS.bulkRecords);
}

const covered = (ids, noun) => (ids.length > 0 ? plural(ids.length, noun) : `all ${noun}s`);

const counts = {
	noun: "count",
	keyField: "code",
	table: "counts",
	scanned: "count",
	purpose: "Choose locations or products to count. Work goes on meanwhile.",
	tabs: statusTabs("open", "posted"),
	schema: countSchema,
	fields: [
		{ ...NUMBER_FIELD, name: "code", label: "Code" },
		locationField("locationIds", "Locations", {
			type: "refs",
			sets: locationSets,
			offersDue: true,
			hint: "With none, the products below are counted wherever they lie.",
		}),
		{
			name: "productIds",
			label: "Products",
			type: "refs",
			table: "products",
			hint: "With none, everything at the locations is counted.",
		},
		{ name: "blind", label: "Blind", type: "flag", hint: "Counters do not see what is expected." },
		{
			name: "approveOverPct",
			label: "Needs a supervisor above",
			type: "number",
			unit: () => "%",
			optional: true,
			hint: "With a larger difference on any line, only a supervisor can post.",
		},
	],
	copy: ({ locationIds, productIds, blind, approveOverPct }) => ({
		locationIds,
		productIds,
		blind,
		approveOverPct,
	}),
	readParams: { lines: "review" },
	links: ({ id }) => [{ title: "Review", icon: "open-outline", to: ["CountReview", { id }] }],
	describe: ({ code, locationIds, productIds, status }) => ({
		title: code,
		detail: dotted(covered(locationIds, "location"), covered(productIds, "product")),
		state: COUNT_STATES[status],
	}),
	label: ({ id, code }) => ({ code: codeFor("count", id), title: code, detail: "Inventory count" }),
};

export const WORK_KINDS = {
	"production-orders": productionOrders,
	"pick-orders": pickOrders,
	receipts,
	counts,
};
