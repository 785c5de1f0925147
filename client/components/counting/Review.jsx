// A count's differences before it is posted, and its result afterwards.
import { useState } from "react";
import { isCountOpen } from "../../../rules/counts/scope";
import { inWalkingOrder } from "../../../rules/picking/route";
import { dotted } from "../../../rules/wording";
import { useView } from "../../hooks/queue/useWork";
import { inShelfOrder } from "../../services/counting/rows";
import { seenAt } from "../../services/counting/scans";
import { remarkText, stampText, whereText } from "../../services/counting/words";
import { productLabel } from "../../services/printing/labels";
import { LabelDialog, Screen } from "../layout";
import { Banner, Empty, List, Stack } from "../ui";
import DifferenceCard from "./DifferenceCard";
import LineDialog from "./LineDialog";
import PostButton from "./PostButton";
import ReviewSummary from "./ReviewSummary";
import TallyDialog from "./TallyDialog";

/** Along the route, each naming its shelf, for whoever goes round to stick them on. */
function labelsFor(view, lines) {
	const shelfOf = ({ locationId }) => view.locations.get(locationId);
	return inShelfOrder(view, lines)
		.sort((a, b) => (a.locationId === b.locationId ? 0 : inWalkingOrder(shelfOf(a), shelfOf(b))))
		.map((line) => {
			const label = productLabel(view.products.get(line.productId), line);
			return { ...label, detail: dotted(whereText(view, line), label.detail) };
		});
}

/** `state` comes from `useCountReview`, and has a `review`. */
export default function Review({ state }) {
	const view = useView();
	const [chosen, setChosen] = useState(null);
	const [labels, setLabels] = useState(null);
	const { count, lines, counted, isBlind } = state.review;
	const open = isCountOpen(count);
	const unmarked = counted.filter((line) => line.unmarked && line.countedQty > 0);
	const close = () => setChosen(null);
	const task = chosen && {
		place: seenAt(chosen, chosen.locationId),
		unmarked: chosen.unmarked,
		warning: remarkText(view, chosen),
		isRecount: true,
	};

	const head = (
		<Stack gap="md">
			{count.status === "posted" && (
				<Banner
					tone="good"
					text="Posted and read-only"
					detail={stampText(view, { userId: count.postedBy, at: count.postedAt })}
				/>
			)}
			{count.status === "open" && count.archived && (
				<Banner tone="info" text="Archived without being posted" />
			)}
			{isBlind && (
				<Banner tone="info" text="Blind count" detail="A supervisor sees the differences." />
			)}
			{state.isLocal && (
				<Banner
					tone="warn"
					text="From this device's data"
					detail="The server works the figures out again once it is in reach."
				/>
			)}
			<ReviewSummary
				review={state.review}
				labelCount={unmarked.length}
				onPrint={() => setLabels(labelsFor(view, unmarked))}
			/>
		</Stack>
	);
	const nothing =
		counted.length > 0 ? (
			<Empty
				icon="checkmark-done-outline"
				title="No differences"
				hint="All that was counted agrees with the books."
			/>
		) : (
			<Empty
				icon="clipboard-outline"
				title="Nothing counted"
				hint={open && "Go back and choose a location."}
			/>
		);
	return (
		<Screen
			list
			icon="clipboard-outline"
			title={open ? "Review" : "Result"}
			subtitle={count.code}
			footer={open && <PostButton state={state} />}
		>
			<List
				data={lines}
				initialNumToRender={6}
				ListHeaderComponent={head}
				ListEmptyComponent={!isBlind && nothing}
				renderItem={({ item }) => (
					<DifferenceCard
						count={count}
						line={item}
						onPress={item.foundAt ? undefined : () => setChosen(item)}
					/>
				)}
			/>
			{chosen && open && <LineDialog count={count} task={task} onClose={close} />}
			{chosen && !open && <TallyDialog count={count} line={chosen} onClose={close} />}
			{labels && <LabelDialog labels={labels} onClose={() => setLabels(null)} />}
		</Screen>
	);
}
