// Offers the locations that are most due for a count.
import { plural } from "../../../rules/text";
import { dotted } from "../../../rules/wording";
import { useServerData } from "../../hooks/admin/useServer";
import { momentText } from "../../services/ui/times";
import { Button, Card, Row, Section } from "../ui";

const PARAMS = { limit: 5 };

const whyDue = ({ countedAt, differences, refused }) =>
	dotted(
		countedAt ? `Counted ${momentText(countedAt)}` : "Never counted",
		differences > 0 && plural(differences, "difference"),
		refused > 0 && `${plural(refused, "action")} refused`,
	);

/** `ids` are the locations chosen so far. */
export default function DueLocations({ ids, onChange }) {
	const due = useServerData("/due-locations", PARAMS).data?.items ?? [];
	if (due.length === 0) return null;
	const toggled = (id) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]);
	return (
		<Section title="Most due">
			<Card flush>
				{due.map((location) => (
					<Row
						key={location.id}
						title={location.code}
						detail={whyDue(location)}
						checked={ids.includes(location.id)}
						onPress={() => onChange(toggled(location.id))}
					/>
				))}
			</Card>
			{due.length > 1 && (
				<Button
					icon="add"
					tone="accent"
					title={`Add these ${due.length}`}
					onPress={() => onChange([...ids, ...due.map(({ id }) => id)])}
				/>
			)}
		</Section>
	);
}
