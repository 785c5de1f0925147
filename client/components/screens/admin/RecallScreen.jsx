// A lot or a serial both ways: all that was made from it, and all that went into it.
import { useMemo } from "react";
import { COLUMN_WIDTH, SPACE } from "../../../constants/theme";
import { attempt } from "../../../hooks/queue/attempt";
import { useView } from "../../../hooks/queue/useWork";
import { useRecall } from "../../../hooks/recall/useRecall";
import { printPage, saveCsv } from "../../../services/device/paper";
import { lotsOf, nameOf, productOf } from "../../../services/recall/events";
import { recallCsv, recallPage } from "../../../services/recall/papers";
import { AdminFrame, LoadFailure } from "../../admin";
import { HoldAllButton, RecalledLot } from "../../recall";
import {
	Button,
	Card,
	Empty,
	IconButton,
	Input,
	List,
	Row,
	Section,
	Skeletons,
	Stack,
} from "../../ui";

const GROW = { flex: 1 };
const SEARCH = {
	paddingHorizontal: SPACE.md,
	paddingTop: SPACE.md,
	paddingBottom: SPACE.sm,
	alignSelf: "center",
	width: "100%",
	maxWidth: COLUMN_WIDTH,
};
const NOTHING_ASKED = {
	icon: "git-network-outline",
	title: "Type or scan a lot or a serial",
	hint: "See all that was made from it, who got it, and what went into it.",
};

function NoTree({ view, recall: { asked, query, lookUp } }) {
	if (!asked) return <Empty {...NOTHING_ASKED} />;
	if (query.error) return <LoadFailure error={query.error} onRetry={query.refetch} />;
	if (!query.data) return <Skeletons />;
	const { matches } = query.data;
	if (matches.length === 0) {
		return (
			<Empty
				icon="search-outline"
				title={`No lot or serial is named ${asked}`}
				hint="Check its spelling, or scan its label."
			/>
		);
	}
	return (
		<Section title="Which one?">
			<Card flush>
				{matches.map((match, index) => (
					<Row
						key={index}
						title={nameOf(view, match)}
						detail={productOf(view, match).sku}
						onPress={() => lookUp(match)}
					/>
				))}
			</Card>
		</Section>
	);
}

export default function RecallScreen() {
	const view = useView();
	const recall = useRecall();
	const { data, error, dataUpdatedAt } = recall.query;
	// Old figures must not pass for new ones in a recall.
	const tree = !error && data?.lots.length > 0 ? data : null;
	const lots = useMemo(() => (tree ? lotsOf(tree) : []), [tree]);

	function renderLot({ item, index }) {
		const card = <RecalledLot view={view} lot={item} />;
		return item.heading === lots[index - 1]?.heading ? (
			card
		) : (
			<Section title={item.heading}>{card}</Section>
		);
	}
	const actions = tree && (
		<>
			<IconButton
				icon="print-outline"
				label="Print"
				onPress={() => attempt(() => printPage(recallPage(view, tree, dataUpdatedAt)))}
			/>
			<IconButton
				icon="download-outline"
				label="Export CSV"
				onPress={() => attempt(() => saveCsv(`recall-${recall.asked}.csv`, recallCsv(view, tree)))}
			/>
		</>
	);
	return (
		<AdminFrame
			list
			actions={actions}
			scan={{ prompt: "Scan a lot or a serial", on: recall.on }}
			footer={tree && <HoldAllButton view={view} recall={tree} />}
		>
			<Stack row style={SEARCH}>
				<Input
					label="Lot or serial"
					placeholder="Lot or serial"
					value={recall.typed}
					onChangeText={recall.setTyped}
					onSubmitEditing={({ nativeEvent }) => recall.lookUpText(nativeEvent.text)}
					enterKeyHint="search"
					style={GROW}
				/>
				<Button fill="amber" title="Look up" onPress={() => recall.lookUpText(recall.typed)} />
			</Stack>
			<List
				data={lots}
				keyExtractor={(lot) => [lot.way, lot.productId, lot.lot, lot.serial].join(";")}
				renderItem={renderLot}
				ListEmptyComponent={<NoTree view={view} recall={recall} />}
			/>
		</AdminFrame>
	);
}
