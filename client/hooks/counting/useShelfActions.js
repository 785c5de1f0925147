// What scans and taps do at a shelf, and the question that one of them has raised.
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { countEntry, countMissing, finishLocation } from "../../../rules/actions/counts";
import { checkInScope } from "../../../rules/counts/scope";
import { LIMITS } from "../../../rules/limits";
import { plural } from "../../../rules/text";
import { itemText } from "../../../rules/wording";
import { countLineAt } from "../../services/counting/lines";
import {
	carrierOf,
	labelledQty,
	linesMeant,
	needsDecision,
	onTopOf,
	scannedAmount,
	seenAt,
} from "../../services/counting/scans";
import { countedText } from "../../services/counting/words";
import { showNotice } from "../../src/stores/noticeStore";
import { perform } from "../../src/stores/workStore";
import { useLatest } from "../ui/useLatest";

/** Queues an entry, and gives the line's new total in words. */
export async function enterCount(count, product, body) {
	const { decision } = await perform(countEntry, { id: count.id }, body);
	const [line] = decision.records.countLines;
	return `${itemText(product, line)}: ${countedText(product, line)}`;
}

export async function markMissing(count, locationId, lines, containers) {
	const placeOf = (line) => ({
		...seenAt(line, locationId),
		carrierId: carrierOf(line, containers),
	});
	for (let i = 0; i < lines.length; i += LIMITS.bulkRecords) {
		const places = lines.slice(i, i + LIMITS.bulkRecords).map(placeOf);
		await perform(countMissing, { id: count.id }, { lines: places });
	}
	return `${plural(lines.length, "line")} marked missing`;
}

/** `shelf` comes from `useShelf`. A `question` is `{kind, …}`; see ShelfQuestion. */
export function useShelfActions(shelf) {
	const { count, locationId, inReach } = shelf;
	const containerId = shelf.container?.id ?? null;
	const navigation = useNavigation();
	const [question, setQuestion] = useState(null);
	const close = () => setQuestion(null);
	const here = (place) => seenAt(place, locationId);

	/** The last line's result must not stand under the next line's keypad. */
	function ask(kind, facts) {
		showNotice(null);
		setQuestion((last) => ({ kind, turn: (last?.turn ?? 0) + 1, ...facts }));
	}

	/** For an added product, whose lot, serial and container the counter can still change. */
	function openProduct({ unmarked, ...match }) {
		const { product, serial, unclear } = match;
		checkInScope(count, { product });
		const lines = inReach.filter(({ productId }) => productId === product.id);
		const [onlyLot, other] = new Set(lines.map((line) => line.lot));
		const lot = match.lot || (product.tracking === "batch" && !other && !unclear && onlyLot);
		ask("line", {
			place: here({ productId: product.id, containerId, lot, serial }),
			lines,
			unmarked,
			expiry: match.lot && match.expiry,
			offered: labelledQty(match),
			isNew: true,
		});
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
				offered: amount?.qty ?? labelledQty(match),
			});
		close();
		return enterCount(count, match.product, {
			...here(line),
			...onTopOf(line),
			...amount,
			carrierId: carrierOf(line, shelf.containers),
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
		ask: useLatest(ask),
		close,
		finish: useLatest(finish),
		countScan,
		openProduct,
		openContainer,
		openLine(id) {
			const line = shelf.lines.find((one) => one.id === id);
			ask("line", { place: here(line), unmarked: line.unmarked });
		},
		on: { product: scanProduct, container: scanContainer },
	};
}
