// A count: what it covers, and how far it has come.
import { useMemo } from "react";
import { plural } from "../../../rules/text";
import { dotted } from "../../../rules/wording";
import { useView } from "../../hooks/queue/useWork";
import { countProgress } from "../../services/counting/lines";
import { progressText, stampText } from "../../services/counting/words";
import { Card, Meter, Pill, Stack, Txt } from "../ui";

const STATES = {
	open: { label: "Open", tone: "amber" },
	posted: { label: "Posted", tone: "slate" },
};
const MOST_NAMED = 3;

function scopeText(view, { locationIds, productIds }) {
	const named = (ids, noun, nameOf) =>
		ids.length > MOST_NAMED ? plural(ids.length, noun) : ids.map(nameOf).join(", ");
	const what = named(productIds, "product", (id) => view.products.get(id).name) || "Everything";
	return `${what} at ${named(locationIds, "location", (id) => view.locations.get(id).code) || "any location"}`;
}

export function CountFacts({ count }) {
	const view = useView();
	const progress = useMemo(
		() => count.status === "open" && countProgress(view, count),
		[view, count],
	);
	const notes = view.countNotes.by("count", count.id).length;
	const sentBack = view.countLines.by("count", count.id).filter((line) => line.sentBack).length;
	const posting = { userId: count.postedBy, at: count.postedAt };
	return (
		<>
			<Txt tone="soft" lines={2}>
				{scopeText(view, count)}
			</Txt>
			{progress && (
				<Meter label="Lines counted" tone="emerald" value={progress.done} of={progress.of} />
			)}
			<Txt bold size="small">
				{dotted(
					progress ? progressText(progress) : `Posted by ${stampText(view, posting)}`,
					sentBack > 0 && `${sentBack} to recount`,
					notes > 0 && plural(notes, "note"),
					count.blind && "Blind",
				)}
			</Txt>
		</>
	);
}

export default function CountCard({ count, onPress }) {
	const { label, tone } = STATES[count.status];
	return (
		<Card tone={tone} onPress={onPress}>
			<Stack row>
				<Txt bold size="strong" style={GROW}>
					{count.code}
				</Txt>
				<Pill tone={tone} text={label} />
			</Stack>
			<CountFacts count={count} />
		</Card>
	);
}

const GROW = { flex: 1 };
