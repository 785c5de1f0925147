// The history of stock, newest first. Its route may narrow it to a product, lot, place or order.
import { MOVEMENT_TYPES } from "../../../../rules/actions";
import { holdTextOn } from "../../../../rules/facts/stock";
import { MOVEMENT_REASONS } from "../../../../rules/stock/movements";
import { amountText, authorText, dotted, itemText } from "../../../../rules/wording";
import { useAddressState } from "../../../hooks/admin/useAddressState";
import { useServerPages } from "../../../hooks/admin/useServer";
import { useDebounced } from "../../../hooks/ui/useDebounced";
import { useView } from "../../../hooks/queue/useWork";
import { STOCK_FILTERS } from "../../../services/admin/balances";
import { nameIn } from "../../../services/admin/names";
import { momentText } from "../../../services/ui/times";
import { ListFrame } from "../../admin";
import { IconButton, Row } from "../../ui";

const TYPE_TABS = [
	{ value: undefined, label: "All" },
	...Object.entries(MOVEMENT_TYPES).map(([value, label]) => ({ value, label })),
];
const NO_MOVEMENTS = {
	icon: "swap-horizontal-outline",
	title: "No movements",
	hint: "Every change of stock shows here, and is never edited.",
};
/** Stands in until this device's next fetch brings a product that is seconds old. */
const NEW_PRODUCT = { name: "A new product", baseUnit: "" };

function MovementRow({ movement }) {
	const { type, qtyBase, fromName, toName, countCode, reason, note } = movement;
	const product = useView((view) => view.products.get(movement.productId)) ?? NEW_PRODUCT;
	const who = useView((view) => authorText(view.people, movement));
	const held = useView((view) => holdTextOn(view, movement));
	const label = MOVEMENT_TYPES[type];
	const adjusts = type === "adjust";
	const what = dotted(
		!adjusts && qtyBase < 0 ? `${label}, undone` : label,
		[fromName, toName].filter(Boolean).join(" → "),
		MOVEMENT_REASONS[reason],
		countCode ? `count ${countCode}` : reason === "alreadyCounted" && "a supervisor's correction",
	);
	return (
		<Row
			icon={adjusts ? "create-outline" : "swap-horizontal-outline"}
			title={itemText(product, movement)}
			detail={`${what}\n${dotted(who, momentText(movement.at), note)}`}
			warning={held}
			value={(adjusts && qtyBase > 0 ? "+" : "") + amountText(product, qtyBase)}
			valueTone={qtyBase < 0 ? "rose" : "text"}
		/>
	);
}

export default function MovementsScreen({ navigation, route: { params: filter = {} } }) {
	const view = useView();
	const [type, setType] = useAddressState("type");
	const [query, setQuery] = useAddressState("q", "");
	const q = useDebounced(query.trim()) || undefined;
	const params = { ...filter, type, q, newestFirst: true, named: true };
	const narrowedTo = Object.entries(STOCK_FILTERS).map(([name, table]) =>
		nameIn(view, table, filter[name]),
	);
	return (
		<ListFrame
			subtitle={dotted(
				...narrowedTo,
				filter.locationId && "loose stock",
				filter.lot && `lot ${filter.lot}`,
			)}
			pages={useServerPages("/movements", params, view.stockLines)}
			row={(movement) => <MovementRow movement={movement} />}
			tabs={{ label: "Type", options: TYPE_TABS, value: type, onChange: setType }}
			search={
				filter.productId
					? undefined
					: { label: "Search by product", value: query, onChange: setQuery }
			}
			empty={NO_MOVEMENTS}
			actions={
				<IconButton
					icon="document-text-outline"
					label="Export CSV"
					onPress={() => navigation.navigate("Files", { kind: "movements" })}
				/>
			}
		/>
	);
}
