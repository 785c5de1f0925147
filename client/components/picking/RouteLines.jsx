// The line in hand above every line of its route, or on a tablet beside them.
import { memo, useCallback, useEffect, useRef } from "react";
import { isOpenLine } from "../../../rules/picking/order";
import { plural } from "../../../rules/text";
import { amountText, dotted, trackingText } from "../../../rules/wording";
import { SPACE } from "../../constants/theme";
import { themedStyles, useIsTablet } from "../../hooks/ui/useLook";
import { heldPicksText } from "../../services/picking/words";
import { Empty, List, Scroll, Stack } from "../ui";
import { LineRow } from "../warehouse";
import NextLine from "./NextLine";

const LOOKS = {
	inHand: { icon: "arrow-forward-circle", tone: "amber" },
	waiting: { icon: "ellipse-outline", tone: "soft" },
	skipped: { icon: "play-skip-forward-outline", tone: "violet", word: "Skipped" },
	picked: { icon: "checkmark-circle", tone: "emerald", word: "Picked" },
	short: { icon: "remove-circle", tone: "rose", word: "Closed short" },
};

function lookOf(line, inHandId, skipped) {
	if (!isOpenLine(line)) return line.pickedQty < line.qtyBase ? LOOKS.short : LOOKS.picked;
	if (line.id === inHandId) return LOOKS.inHand;
	return skipped.includes(line.id) ? LOOKS.skipped : LOOKS.waiting;
}

function endOfRoute({ lines }, zone) {
	const elsewhere = lines.filter(isOpenLine).length;
	if (elsewhere > 0) {
		return {
			title: `Nothing left in ${zone}`,
			hint: `${plural(elsewhere, "line")} left outside this zone. Route settings has the others.`,
		};
	}
	const short = lines.filter((line) => line.pickedQty < line.qtyBase).length;
	return { title: "Picking finished", hint: short > 0 && `${plural(short, "line")} closed short.` };
}

function RouteLines({ view, order, walk, onCloseShort }) {
	const { products, locations, lotHolds } = view;
	const styles = useStyles();
	const tablet = useIsTablet();
	const { route, skipped, choose } = walk;
	const inHandId = walk.line?.id;
	const list = useRef(null);
	useEffect(() => {
		if (!tablet) list.current.scrollToOffset({ offset: 0, animated: false });
	}, [tablet, inHandId]);

	const renderItem = useCallback(
		({ item: line }) => {
			const product = products.get(line.productId);
			const { word, ...look } = lookOf(line, inHandId, skipped);
			const lots = new Set(line.picks.map(trackingText));
			return (
				<LineRow
					{...look}
					id={line.id}
					title={product.name}
					detail={dotted(
						isOpenLine(line) && !line.inStock ? "No stock" : locations.get(line.locationId)?.code,
						word,
						...lots,
					)}
					warning={heldPicksText({ lotHolds }, line)}
					value={`${line.pickedQty} of ${amountText(product, line.qtyBase)}`}
					onChoose={isOpenLine(line) ? choose : undefined}
				/>
			);
		},
		[products, locations, lotHolds, inHandId, skipped, choose],
	);

	const lead = (
		<Stack style={styles.lead}>
			{walk.line ? (
				<NextLine view={view} walk={walk} onCloseShort={onCloseShort} />
			) : (
				<Empty icon="checkmark-done-outline" {...endOfRoute(order, walk.settings.zone)} />
			)}
		</Stack>
	);
	return (
		<Stack row grow gap="none" align="stretch">
			{tablet && <Scroll style={styles.beside}>{lead}</Scroll>}
			<Stack grow>
				<List
					rows
					strictMode
					ref={list}
					data={route}
					renderItem={renderItem}
					ListHeaderComponent={tablet ? null : lead}
				/>
			</Stack>
		</Stack>
	);
}

export default memo(RouteLines);

const useStyles = themedStyles(({ colors }) => ({
	lead: { padding: SPACE.md },
	beside: { flex: 1, borderRightWidth: 1, borderColor: colors.line },
}));
