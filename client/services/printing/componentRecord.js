// The components in a batch record: each batch against its targets, and what a reviewer must look at.
import { holdTextOn } from "../../../rules/facts/stock.js";
import { batchCount, latestBatch, madeByBatches } from "../../../rules/production/batches.js";
import { remarksOn, usedText } from "../../../rules/production/componentWording.js";
import { inEffect, isFinished } from "../../../rules/production/order.js";
import {
	amountUsed,
	componentProgress,
	deviationOf,
	isToWeigh,
	percentOf,
} from "../../../rules/production/targets.js";
import { minus } from "../../../rules/quantities.js";
import { ascending } from "../../../rules/text.js";
import { amountText, dotted } from "../../../rules/wording.js";
import { STANDINGS } from "../../constants/standings.js";
import { markup } from "./html.js";
import { WEIGHT_COLUMNS, weightCells } from "./recordTables.js";

const COLUMNS = ["Source", "Lot or serial", "Booked", ...WEIGHT_COLUMNS];

const signOf = (number) => (number > 0 ? "+" : "");

function deviationText(product, { target, used, standing }) {
	if (!target) return `Used ${amountText(product, used)}`;
	const off = deviationOf(target, used);
	const percent = percentOf(off, target.qtyBase) ?? 0;
	return (
		`Target ${amountText(product, target.qtyBase)} ± ${target.tolerancePct}%, ` +
		`used ${amountText(product, used)}, deviation ${signOf(off)}${amountText(product, off)} ` +
		`(${signOf(percent)}${percent}%): ${STANDINGS[standing].label}`
	);
}

/** `{batch, items}` for each batch that was begun, and then for what goes by the whole order. */
function partsOf(order, productOf) {
	const whole = componentProgress(order, productOf);
	if (batchCount(order) === 1) return [{ items: whole }];
	const last = order.uses.reduce((most, { batch }) => Math.max(most, batch ?? 1), 1);
	const isInBatches = ({ line }) => !line?.automatic;
	const batches = Array.from({ length: last }, (_, index) => ({
		batch: index + 1,
		items: componentProgress(order, productOf, index + 1).filter(
			(item) => isInBatches(item) && (item.line || item.uses.length > 0),
		),
	}));
	const rest = whole.map((item) => ({
		...item,
		uses: isInBatches(item) ? item.uses.filter(({ batch }) => !batch) : item.uses,
	}));
	return [...batches, { items: rest, isTotal: true }];
}

const lineName = (product, { line }) => dotted(`${product.name} (${product.sku})`, line?.stage);

export function componentSections(view, order, { table }) {
	const productOf = (id) => view.products.get(id);
	const cellsOf = (use) => [
		(view.containers.get(use.containerId) ?? view.locations.get(use.locationId))?.code,
		use.serial ?? use.lot,
		amountText(productOf(use.productId), use.qtyBase),
		...weightCells(use),
	];

	function lineSection(item, isTotal) {
		const product = productOf(item.productId);
		function remarksOf(use) {
			const used = productOf(use.productId);
			const substitute = used !== product && `Substitute: ${used.name} (${used.sku})`;
			return [
				substitute,
				use.returnOf && "Returned",
				...remarksOn(use, used, view.people),
				holdTextOn(view, use),
			];
		}
		const rows =
			(!isTotal || item.uses.length > 0) && table(COLUMNS, item.uses, cellsOf, remarksOf);
		const name = dotted(lineName(product, item), item.line?.strict && "strict");
		return markup`<h3>${name}</h3><p>${deviationText(product, item)}</p>${rows}`;
	}

	function titleOf({ batch, isTotal }) {
		if (!batch) return isTotal ? "All batches together" : "Components";
		const size = minus(madeByBatches(order, batch), madeByBatches(order, batch - 1));
		return `Batch ${batch} of ${batchCount(order)}: ${amountText(productOf(order.productId), size)}`;
	}

	return partsOf(order, productOf).map(
		(part) =>
			markup`<h2>${titleOf(part)}</h2>${part.items.map((item) => lineSection(item, part.isTotal))}`,
	);
}

/** Each change to what a line had used, as `{at, userId, reason, text}`. */
function correctionsOf({ uses, productId }, productOf) {
	const product = productOf(productId);
	const totalAt = (hasHappened) => {
		const standing = uses.filter(
			(use) => hasHappened(use.at) && !(use.reversed && hasHappened(use.reversedAt)),
		);
		return amountText(product, amountUsed(standing, product, productOf));
	};
	const change = (what, at, userId, reason) => ({
		at,
		userId,
		reason,
		text: `${what}. Before: ${totalAt((time) => time < at)}. After: ${totalAt((time) => time <= at)}`,
	});
	const replaced = new Map(uses.filter((use) => !use.referred).map((use) => [use.replaces, use]));
	return uses.flatMap((use) => {
		const text = usedText(productOf(use.productId), use);
		const correction = replaced.get(use.id);
		const changes = [];
		if (use.returnOf) changes.push(change(text, use.at, use.userId, use.reason));
		else if (use.late && !use.replaces)
			changes.push(change(`Added ${text}`, use.at, use.userId, use.reason));
		if (correction) {
			const what = `Corrected ${text} to ${usedText(productOf(correction.productId), correction)}`;
			changes.push(change(what, correction.at, correction.userId, correction.reason));
		} else if (use.reversed) {
			changes.push(change(`Undid ${text}`, use.reversedAt, use.reversedBy, use.reversedReason));
		}
		return changes;
	});
}

const isRemarkable = (use) => use.approvedBy || use.expired || use.scaleDoubts || use.referred;

/** What is out of the ordinary, as `{exceptions, corrections}`, each a list of sentences. */
export function componentFindings(view, order, { when, who }) {
	const productOf = (id) => view.products.get(id);
	const exceptions = [];
	const corrections = [];
	for (const { batch, items, isTotal } of partsOf(order, productOf)) {
		for (const item of items) {
			const product = productOf(item.productId);
			const name = dotted(batch && `Batch ${batch}`, lineName(product, item));
			// While the order goes on, its total and the lines that are still to come are bound to be short.
			const isToCome =
				isTotal ||
				item.line?.automatic ||
				(item.uses.length === 0 && !(batch < latestBatch(order)));
			const isJudged = item.target && (!isToCome || isFinished(order));
			if (isJudged && item.standing !== "within") {
				const isUnapproved = item.line.strict && !isTotal && isToWeigh(item);
				const title = dotted(isTotal && "In all", name, isUnapproved && "strict, and not approved");
				exceptions.push(`${title}: ${deviationText(product, item)}`);
			}
			for (const use of inEffect(item.uses).filter(isRemarkable)) {
				const used = productOf(use.productId);
				const remarks = remarksOn(use, used, view.people).join(". ");
				const instead = used === product ? "" : `${used.name}, `;
				exceptions.push(`${name}: ${instead}${usedText(used, use)}. ${remarks}`);
			}
			for (const change of correctionsOf(item, productOf)) corrections.push({ ...change, name });
		}
	}
	const sentenceOf = ({ name, text, at, userId, reason }) =>
		`${name}: ${text}. By ${who(userId)}, ${when(at)}${reason ? `. Reason: ${reason}` : ""}`;
	return {
		exceptions,
		corrections: corrections.sort((a, b) => ascending(a.at, b.at)).map(sentenceOf),
	};
}
