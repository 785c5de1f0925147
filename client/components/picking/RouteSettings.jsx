// The picker's route settings in brief, and the dialog that changes them.
import { useState } from "react";
import { sortedBy } from "../../../rules/text";
import { dotted } from "../../../rules/wording";
import { useRouteSettings } from "../../hooks/picking/usePickRoute";
import { useView } from "../../hooks/queue/useWork";
import { Dialog } from "../layout";
import { Button, Card, Chips, Labelled, Row } from "../ui";

const SORTS = [
	{ value: true, label: "Location sequence" },
	{ value: false, label: "As listed" },
];
const RULES = [
	{ value: "fefo", label: "FEFO", hint: "The lot that expires first is picked first." },
	{ value: "fifo", label: "FIFO", hint: "The lot that was received first is picked first." },
];

function zoneOptions(locations, chosen) {
	const zones = locations.filter(({ archived }) => !archived).map(({ zone }) => zone);
	return sortedBy([...new Set(["", chosen, ...zones])]).map((zone) => ({
		value: zone,
		label: zone || "All zones",
	}));
}

export default function RouteSettings() {
	const [settings, save] = useRouteSettings();
	const locations = useView((view) => view.locations);
	const [open, setOpen] = useState(false);
	const close = () => setOpen(false);
	const groups = [
		{ name: "bySequence", label: "Sort lines by", options: SORTS },
		{ name: "zone", label: "Zone", options: zoneOptions(locations.all(), settings.zone) },
		{ name: "rule", label: "Lot selection", options: RULES },
	].map((group) => ({
		...group,
		chosen: group.options.find(({ value }) => value === settings[group.name]),
	}));

	return (
		<Card flush>
			<Row
				icon="options-outline"
				title="Route settings"
				detail={dotted(...groups.map(({ chosen }) => chosen.label))}
				onPress={() => setOpen(true)}
			/>
			{open && (
				<Dialog
					title="Route settings"
					onClose={close}
					footer={<Button main title="Done" onPress={close} />}
				>
					{groups.map(({ name, label, options, chosen }) => (
						<Labelled key={name} label={label} hint={chosen.hint}>
							<Chips
								label={label}
								options={options}
								value={chosen.value}
								onChange={(value) => save({ ...settings, [name]: value })}
							/>
						</Labelled>
					))}
				</Dialog>
			)}
		</Card>
	);
}
