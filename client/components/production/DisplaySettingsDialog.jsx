// How this user's order list looks on this device. Each change is saved at once.
import { ORDER_STATES } from "../../constants/orderStates";
import { DEFAULT_DISPLAY, ORDER_COLUMNS, ORDER_SORTS } from "../../services/production/orderList";
import { Dialog } from "../layout";
import { Button, Chips, Section, Stack } from "../ui";

const SETTINGS = [
	{ name: "columns", title: "Columns", options: ORDER_COLUMNS },
	{ name: "sortField", title: "Sort field", options: ORDER_SORTS },
	{
		name: "sortDir",
		title: "Direction",
		options: [
			{ value: "asc", label: "Ascending" },
			{ value: "desc", label: "Descending" },
		],
	},
	{
		name: "statusFilter",
		title: "Status filter",
		options: Object.entries(ORDER_STATES).map(([value, { label }]) => ({ value, label })),
	},
];

export default function DisplaySettingsDialog({ display, onChange, onClose }) {
	const footer = (
		<Stack row align="stretch">
			<Button grow title="Reset" onPress={() => onChange(DEFAULT_DISPLAY)} />
			<Button grow main title="Done" onPress={onClose} />
		</Stack>
	);
	return (
		<Dialog
			title="Display settings"
			subtitle="Saved for you on this device."
			footer={footer}
			onClose={onClose}
		>
			{SETTINGS.map(({ name, title, options }) => (
				<Section key={name} title={title}>
					<Chips
						label={title}
						options={options}
						value={display[name]}
						onChange={(value) => onChange({ ...display, [name]: value })}
					/>
				</Section>
			))}
		</Dialog>
	);
}
