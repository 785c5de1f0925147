// The virtualized cards of the order list.
import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE, TOUCH } from "../../constants/theme";
import { useLineHeights } from "../../hooks/ui/useLook";
import { useOpenOrder } from "../../hooks/production/useProductionScans";
import { useView } from "../../hooks/queue/useWork";
import { Button, Empty, List } from "../ui";
import DragStrip from "./DragStrip";
import OrderCard, { orderCardHeight } from "./OrderCard";

const NO_ORDERS = {
	icon: "file-tray-outline",
	title: "No orders at this work center",
	hint: "New orders appear here as they are released.",
};
const NO_MATCH = {
	icon: "search-outline",
	title: "No orders match",
	hint: "Change the tab, the search or the display settings.",
};

/** `list` comes from `useOrderList`, and `selection` from `useOrderSelection`. */
export default function OrderCards({ list, selection, openId }) {
	const {
		rows,
		display: { columns },
	} = list;
	const products = useView((view) => view.products);
	const people = useView((view) => view.people);
	const open = useOpenOrder();
	const scrolled = useRef(0);
	const height = orderCardHeight(columns, useLineHeights());
	const pitch = height + SPACE.sm;

	const card = ({ item: order }) => (
		<View style={styles.slot}>
			<OrderCard
				order={order}
				product={products.get(order.productId)}
				operator={people.get(order.operatorId)?.name}
				columns={columns}
				height={height}
				checked={selection.isOn ? selection.ids.has(order.id) : undefined}
				isOpen={order.id === openId}
				onOpen={open}
				onMark={selection.mark}
			/>
		</View>
	);

	return (
		<View style={styles.frame}>
			<List
				rows
				data={rows}
				renderItem={card}
				initialNumToRender={6}
				windowSize={3}
				getItemLayout={(_, index) => ({ index, length: pitch, offset: pitch * index })}
				onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
				contentContainerStyle={styles.cards}
				ListEmptyComponent={<Empty {...(list.isNarrowed ? NO_MATCH : NO_ORDERS)} />}
			/>
			{selection.isOn && (
				<DragStrip
					indexAt={(y) => Math.floor((y + scrolled.current) / pitch)}
					isMarked={(index) => selection.ids.has(rows[index]?.id)}
					onMark={(first, last, isOn) =>
						selection.mark(
							rows.slice(first, last + 1).map(({ id }) => id),
							isOn,
						)
					}
				/>
			)}
			{!list.isSettled && (
				<Button
					title="Sort again"
					icon="swap-vertical"
					fill="sky"
					onPress={list.settle}
					style={styles.floating}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { position: "relative", flex: 1, minHeight: 0 },
	cards: { paddingBottom: TOUCH.main },
	slot: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
	floating: { position: "absolute", bottom: SPACE.sm, alignSelf: "center" },
});
