// Who did what on an order and when, newest first, for the next shift.
import { useState } from "react";
import { timelineOf } from "../../../rules/production/wording";
import { authorText } from "../../../rules/wording";
import { useView } from "../../hooks/queue/useWork";
import { momentText } from "../../services/ui/times";
import { Card, Row, Section } from "../ui";

const SHOWN_AT_FIRST = 4;

export default function Timeline({ order }) {
	const [showsAll, setShowsAll] = useState(false);
	const products = useView((view) => view.products);
	const people = useView((view) => view.people);
	const all = timelineOf(order, (id) => products.get(id));
	const shown = showsAll ? all : all.slice(0, SHOWN_AT_FIRST);
	if (all.length === 0) return null;
	return (
		<Section title="Timeline">
			<Card flush>
				{shown.map((entry, index) => (
					<Row
						key={all.length - index}
						title={entry.text}
						detail={`${authorText(people, entry)} · ${momentText(entry.at)}`}
					/>
				))}
				{shown.length < all.length && (
					<Row title={`Show all ${all.length}`} onPress={() => setShowsAll(true)} />
				)}
			</Card>
		</Section>
	);
}
