// Every line of a route. On a phone its children scroll above it, and on a tablet they stand beside.
import { useCallback, useEffect, useRef } from "react";
import { ScrollView } from "react-native";
import { isOpenLine } from "../../../rules/picking/order";
import { amountText } from "../../../rules/wording";
import { SPACE } from "../../constants/theme";
import { themedStyles, useIsTablet } from "../../hooks/useLook";
import { List, Stack } from "../ui";
import { dotted, LineRow, trackingText } from "../warehouse";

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

export default function RouteLines({ view: { products, locations }, walk, children }) {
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
						locations.get(line.locationId)?.code ?? (isOpenLine(line) && "No stock"),
						word,
						...lots,
					)}
					value={`${line.pickedQty} of ${amountText(product, line.qtyBase)}`}
					onChoose={isOpenLine(line) ? choose : undefined}
				/>
			);
		},
		[products, locations, inHandId, skipped, choose],
	);

	const lead = <Stack style={styles.lead}>{children}</Stack>;
	return (
		<Stack row grow gap="none" align="stretch">
			{tablet && <ScrollView style={styles.beside}>{lead}</ScrollView>}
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

const useStyles = themedStyles(({ colors }) => ({
	lead: { padding: SPACE.md },
	beside: { flex: 1, borderRightWidth: 1, borderColor: colors.line },
}));
