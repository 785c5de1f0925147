// Putting one receipt away: its lines along the route, and what to do with those in hand.
import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo } from "react";

import { isPending } from "../../../rules/putaway/receipt";
import { plural } from "../../../rules/text";
import { dotted } from "../../../rules/wording";
import { useOnce } from "../../hooks/ui/useOnce";
import { usePutAway } from "../../hooks/putaway/usePutAway";
import { inListedOrder, receiptRow } from "../../services/putaway/lines";
import { Screen } from "../layout";
import { Button, Card, IconButton, List, Row, Stack } from "../ui";
import { LineRow } from "../warehouse";

import StoreQuestion from "./StoreQuestion";

const STORED = { icon: "checkmark-done", tone: "emerald" };

function BulkButtons({ work }) {
	const why = work.inHand.length === 0 && "Select lines first";
	return (
		<Stack row align="stretch">
			<Button title="Select all" onPress={work.chooseAll} />
			<Button main grow title="Bulk store" why={why} onPress={work.askLocation} />
		</Stack>
	);
}

/** The line in hand shows here too, since a scan may have found it far down the list. */
function LineButtons({ view, work, target }) {
	const once = useOnce();
	const [line] = work.inHand;
	return (
		<>
			{line && (
				<Card flush selected role="region" aria-label="In hand">
					<Row {...receiptRow(view, line, work.goodsOn(line))}>
						<IconButton
							icon="create-outline"
							label="Enter what came"
							onPress={() => work.askWhatCame(line)}
						/>
					</Row>
				</Card>
			)}
			<Stack row align="stretch">
				{line && <Button title="Elsewhere" onPress={work.askLocation} />}
				<Button
					main
					grow
					title="Confirm and store"
					why={!line && "Scan or tap a line first"}
					onPress={() => once((fresh) => work.storeAt(target, fresh))}
				/>
			</Stack>
		</>
	);
}

export default function ReceiptWork({ view, receipt }) {
	const navigation = useNavigation();
	const { products, locations, lotHolds } = view;
	const lines = useMemo(
		() => inListedOrder({ locations }, receipt.lines),
		[receipt.lines, locations],
	);
	const work = usePutAway(receipt, lines);
	const { chosen, toggle, pending, inHand, goodsOn } = work;
	const bulk = work.bulk && pending.length > 0;

	const renderItem = useCallback(
		({ item: line }) => (
			<LineRow
				id={line.id}
				{...receiptRow({ products, locations, lotHolds }, line, goodsOn(line))}
				{...(isPending(line) ? { checked: chosen.has(line.id), onChoose: toggle } : STORED)}
			/>
		),
		[products, locations, lotHolds, chosen, toggle, goodsOn],
	);

	function nextStep() {
		if (pending.length === 0) {
			const back = () => navigation.popTo("Receipts");
			return {
				prompt: "All stored. Scan the next receipt",
				footer: <Button main title="Back to receipts" onPress={back} />,
			};
		}
		if (bulk)
			return { prompt: "Scan items, then one location", footer: <BulkButtons work={work} /> };
		const target = locations.get(inHand[0]?.targetLocationId);
		return {
			prompt: target ? `Scan destination ${target.code}` : "Scan an item, or tap its line",
			footer: <LineButtons view={view} work={work} target={target} />,
		};
	}

	const { prompt, footer } = nextStep();
	const on = { ...work.on, receipt: (match) => navigation.setParams({ id: match.receipt.id }) };
	const selecting = pending.length > 0 && (
		<IconButton
			icon="checkbox-outline"
			active={bulk}
			label={bulk ? "Stop selecting" : "Select lines"}
			onPress={work.toggleBulk}
		/>
	);
	return (
		<Screen
			list
			icon="download-outline"
			title={bulk ? `${inHand.length} selected` : receipt.number}
			subtitle={dotted(
				`${pending.length} of ${plural(lines.length, "line")} left`,
				receipt.partner,
			)}
			actions={selecting}
			scan={{ prompt, on }}
			footer={footer}
		>
			<List rows strictMode data={lines} renderItem={renderItem} />
			{work.question && <StoreQuestion view={view} work={work} />}
		</Screen>
	);
}
