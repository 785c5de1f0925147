// What scans and taps do at a shelf, and the question that one of them has raised.
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { finishLocation } from "../../../rules/actions/counts";
import { barcodeIn, taughtMatch } from "../../../rules/counts/lessons";
import { checkInScope } from "../../../rules/counts/scope";
import { LIMITS } from "../../../rules/limits";
import { codeRefusals } from "../../../rules/refusals/codes";
import { countRefusals } from "../../../rules/refusals/counts";
import { nounOfKind } from "../../../rules/resolveScan";
import { label } from "../../../rules/schemas/fields";
import { labelledQty } from "../../../rules/units/labelled";
import { unknownCodeRefusal } from "../../../rules/unknownCode";
import { enterCount, markMissing, removeEntries } from "./entering";
import { countLineAt } from "../../services/counting/lines";
import {
	addedItemTask,
	carriedAt,
	linesMeant,
	needsDecision,
	onTopOf,
	scannedAmount,
	seenAt,
} from "../../services/counting/scans";
import { showNotice } from "../../src/stores/noticeStore";
import { perform } from "../../src/stores/workStore";
import { useLatest } from "../ui/useLatest";

export const SHELF_PROMPT = "Tap or scan an item";

/** Our own codes have a prefix, and are never a supplier's barcode. */
const canBeTied = (text) => label.safeParse(barcodeIn(text)).success && !/^[a-z]{2}:/i.test(text);

/** `shelf` comes from `useShelf`. A `question` is `{kind, …}`; see ShelfQuestion. An `offer` is
 * `{text, title, take()}`: what the last step leaves open, until the next one.
 */
export function useShelfActions(shelf) {
	const { count, locationId, inReach } = shelf;
	const containerId = shelf.container?.id ?? null;
	const navigation = useNavigation();
	const [question, setQuestion] = useState(null);
	const [offer, setOffer] = useState(null);
	const close = () => setQuestion(null);
	const here = (place) => seenAt(place, locationId);

	/** The last line's result must not stand under the next line's keypad. */
	function ask(kind, facts) {
		showNotice(null);
		setOffer(null);
		setQuestion((last) => ({ kind, turn: (last?.turn ?? 0) + 1, ...facts }));
	}

	function openProduct(match) {
		checkInScope(count, match);
		ask("line", addedItemTask(shelf, match));
	}

	/** A line that is tapped or weighed is counted whole, so the entry is meant to replace its tally. */
	const openLine = (line, reading) =>
		ask("line", { place: here(line), unmarked: line.unmarked, reading, isRecount: true });

	function scanScale(reading, view) {
		const lines = inReach.filter((line) => view.products.get(line.productId).tracking !== "serial");
		if (lines.length === 0) throw countRefusals.nothingToWeigh();
		return lines.length === 1 ? openLine(lines[0], reading) : ask("weighed", { reading, lines });
	}

	/** Counts what one scan stands for on a place, or asks when that is not plain. */
	function countScan(match, named, view) {
		const line = countLineAt(view, count, match.product, here(named));
		const amount = scannedAmount(match);
		const facts = { expiry: match.lot && match.expiry };
		if (!amount || needsDecision(view, line))
			return ask("line", {
				...facts,
				place: here(line),
				unmarked: line.unmarked,
				offered: labelledQty(match) ?? amount?.qty,
			});
		close();
		setOffer(null);
		return enterCount(count, match.product, {
			...carriedAt(line, locationId, shelf.containers),
			...onTopOf(line),
			...amount,
			...facts,
		});
	}

	function scanProduct(match, view) {
		const { product, lot, serial, unclear } = match;
		checkInScope(count, { product });
		const lines = linesMeant(inReach, match, containerId);
		const unnamed = { batch: !lot && lines.length === 0, serial: !serial }[product.tracking];
		if (unclear || unnamed) return openProduct(match);
		if (lines.length > 1) return ask("which", { match, lines });
		return countScan(match, lines[0] ?? { productId: product.id, containerId, lot, serial }, view);
	}

	function scanOther(text, view, [other]) {
		if (other)
			throw codeRefusals.codeUnexpected({ noun: nounOfKind(other.kind), prompt: SHELF_PROMPT });
		const match = text.length <= LIMITS.code && taughtMatch(view, text);
		if (match) return scanProduct(match, view);
		const refusal = unknownCodeRefusal(view, text);
		const tie = {
			text: "Is it a product's barcode?",
			title: "Tie it",
			take: () => ask("tie", { text }),
		};
		setOffer(refusal.code === "code_unknown" && canBeTied(text) ? tie : null);
		throw refusal;
	}

	async function markAll(lines) {
		const { text, entryIds } = await markMissing(count, locationId, lines, shelf.containers);
		async function take() {
			await removeEntries(count, entryIds);
			setOffer(null);
			return "Undone";
		}
		setOffer({ text, title: "Undo", take });
	}

	function openContainer(container) {
		close();
		shelf.openContainer(container.id);
		return `Counting in ${container.code}`;
	}

	const scanContainer = ({ container }) =>
		shelf.containers.has(container.id) ? openContainer(container) : ask("stray", { container });

	async function finish(view, missing = []) {
		await markMissing(count, locationId, missing, shelf.containers);
		await perform(finishLocation, { id: count.id }, { locationId });
		close();
		navigation.popTo("Count", { id: count.id });
		return `${view.locations.get(locationId).code} finished`;
	}

	return {
		question,
		offer,
		markAll,
		ask: useLatest(ask),
		close,
		finish: useLatest(finish),
		countScan,
		openProduct,
		openContainer,
		openLine,
		on: { product: scanProduct, container: scanContainer, scale: scanScale, text: scanOther },
	};
}
