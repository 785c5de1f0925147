// Stock by product, location or container. With one of those in its route, that one's lines.
import { useIsFocused } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { total } from "../../../../rules/quantities";
import { placeOf } from "../../../../rules/stock/lines";
import { amountText } from "../../../../rules/wording";
import { useAddressState } from "../../../hooks/admin/useAddressState";
import { useLiveTopics, useView } from "../../../hooks/queue/useWork";
import {
	describeGroup,
	STOCK_FILTERS,
	stockEntries,
	stockGroups,
	withWords,
} from "../../../services/admin/balances";
import { nameIn } from "../../../services/admin/names";
import { serverNow } from "../../../src/stores/workStore";
import { ListFrame } from "../../admin";
import { Button, IconButton, Row } from "../../ui";

const GROUPINGS = [
	{ value: "productId", label: "By product" },
	{ value: "locationId", label: "By location" },
	{ value: "containerId", label: "By container" },
];
const NO_STOCK = {
	icon: "layers-outline",
	title: "No stock here",
	hint: "Enter opening stock with Set stock, or import it from a CSV file.",
};
const NO_FILTER = {};

const withoutBlanks = (place) => Object.fromEntries(Object.entries(place).filter(([, set]) => set));

export default function BalancesScreen({ navigation, route: { params = NO_FILTER } }) {
	const { group: _group, q: _q, ...filter } = params;
	const view = useView();
	const inFront = useIsFocused();
	const [group, setGroup] = useAddressState("group", "productId");
	const [query, setQuery] = useAddressState("q", "");
	const by = group in STOCK_FILTERS ? group : "productId";
	// Sorting all stock is not worth doing behind another screen.
	const [shown, setShown] = useState(view);
	if (inFront && shown !== view) setShown(view);
	useLiveTopics("stock");

	const only = Object.keys(STOCK_FILTERS).find((name) => filter[name]);
	const all = useMemo(
		() => (only ? stockEntries(shown, filter, serverNow()) : stockGroups(shown, by)),
		[shown, only, filter, by],
	);
	const items = useMemo(() => withWords(all, query), [all, query]);
	const narrow = (name, { id }) =>
		navigation[only ? "replace" : "push"]("Balances", { [name]: id });

	const groupRow = (sum) => <Row {...describeGroup(sum)} onPress={() => narrow(by, sum.record)} />;
	const lineRow = ({ line, words }) => (
		<Row {...words} onPress={() => navigation.push("Correction", withoutBlanks(placeOf(line)))} />
	);
	const product = view.products.get(filter.productId);
	const narrowed = only && {
		title: nameIn(view, STOCK_FILTERS[only], filter[only]) ?? "Balances",
		subtitle: product
			? `${amountText(
					product,
					total(all, ({ line }) => line.qtyBase),
				)} in stock`
			: "Stock, with that in containers",
		row: lineRow,
		tabs: null,
		actions: (
			<IconButton
				icon="swap-horizontal-outline"
				label="History"
				onPress={() => navigation.push("Movements", filter)}
			/>
		),
	};

	return (
		<ListFrame
			pages={{ items }}
			row={groupRow}
			tabs={{ label: "Group", options: GROUPINGS, value: by, onChange: setGroup }}
			search={{ value: query, onChange: setQuery }}
			empty={NO_STOCK}
			scan={{
				prompt: "Scan a product, location or container",
				on: {
					container: (match) => narrow("containerId", match.container),
					location: (match) => narrow("locationId", match.location),
					product: (match) => narrow("productId", match.product),
				},
			}}
			footer={
				<Button
					main
					icon="add"
					title="Set stock"
					onPress={() => navigation.push("SetStock", filter)}
				/>
			}
			{...narrowed}
		/>
	);
}
