// The dialog that a scan or a tap at a shelf has opened.
import { useMemo } from "react";
import { isCountOpen } from "../../../rules/counts/scope";
import { ascending, sortable } from "../../../rules/text";
import { useOnce } from "../../hooks/ui/useOnce";
import { useView } from "../../hooks/queue/useWork";
import { countLineAt } from "../../services/counting/lines";
import { lineRow } from "../../services/counting/rows";
import { strayText } from "../../services/counting/words";
import { Chooser, Confirm } from "../layout";
import { Button } from "../ui";
import FinishDialog from "./FinishDialog";
import LineDialog from "./LineDialog";
import NoteDialog from "./NoteDialog";
import ShelfProductChooser from "./ShelfProductChooser";
import TallyDialog from "./TallyDialog";
import TieBarcode from "./TieBarcode";

function WhichProduct({ shelf, actions, question: { unmarked } }) {
	return (
		<ShelfProductChooser
			shelf={shelf}
			title={unmarked ? "Unmarked item" : "Add item"}
			subtitle="Any words of its name or SKU"
			scan={
				unmarked
					? undefined
					: { prompt: "Scan it, or search", on: { product: actions.openProduct } }
			}
			footer={
				unmarked && (
					<Button
						title="I can't identify it"
						icon="help-circle-outline"
						onPress={() => actions.ask("note")}
					/>
				)
			}
			onChoose={(product) => actions.openProduct({ product, unmarked })}
			onClose={actions.close}
		/>
	);
}

function WhichLine({ shelf, actions, question: { match, lines } }) {
	const view = useView();
	const once = useOnce();
	const { product } = match;
	return (
		<Chooser
			title="Which one is it?"
			items={lines}
			describe={(line) => lineRow(view, line, shelf.locationId)}
			footer={
				<Button
					title="None of these"
					onPress={() => actions.openProduct({ product, unclear: true })}
				/>
			}
			onChoose={(line) => once((latest) => actions.countScan(match, line, latest))}
			onClose={actions.close}
		/>
	);
}

function WhichIsWeighed({ shelf, actions, question: { reading, lines } }) {
	const view = useView();
	return (
		<Chooser
			title="What is on the scale?"
			items={lines}
			describe={(line) => lineRow(view, line, shelf.locationId)}
			onChoose={(line) => actions.openLine(line, reading)}
			onClose={actions.close}
		/>
	);
}

function WhichContainer({ shelf: { locationId }, actions }) {
	const { containers, locations } = useView();
	const once = useOnce();
	const items = useMemo(
		() =>
			containers
				.all()
				.filter(({ archived }) => !archived)
				.map((container) => ({
					container,
					rank: `${container.locationId === locationId ? 0 : 1}${sortable(container.code)}`,
				}))
				.sort((a, b) => ascending(a.rank, b.rank)),
		[containers, locationId],
	);
	return (
		<Chooser
			title="Container"
			items={items}
			describe={({ container }) => ({
				icon: "cube-outline",
				title: container.code,
				detail: locations.get(container.locationId)?.code,
			})}
			scan={{ prompt: "Scan a container", on: { container: actions.on.container } }}
			onChoose={(item) => once(() => actions.on.container(item))}
			onClose={actions.close}
		/>
	);
}

function StrayContainer({ shelf: { locationId }, actions, question: { container } }) {
	const view = useView();
	const once = useOnce();
	return (
		<Confirm
			title={`Is ${container.code} at ${view.locations.get(locationId).code}?`}
			text={strayText(view, { containerId: container.id, locationId })}
			action="Count it here"
			onConfirm={() => once(() => actions.openContainer(container))}
			onClose={actions.close}
		/>
	);
}

function Line({ shelf: { count, containers }, actions, question, scans }) {
	const view = useView();
	const { place, isNew } = question;
	if (isCountOpen(count) || isNew)
		return (
			<LineDialog
				count={count}
				task={{ ...question, containers }}
				nextScans={scans}
				onClose={actions.close}
			/>
		);
	const line = countLineAt(view, count, view.products.get(place.productId), place);
	return <TallyDialog count={count} line={line} onClose={actions.close} />;
}

const QUESTIONS = {
	line: Line,
	product: WhichProduct,
	which: WhichLine,
	weighed: WhichIsWeighed,
	tie: TieBarcode,
	container: WhichContainer,
	stray: StrayContainer,
	note: NoteDialog,
	finish: FinishDialog,
};

export default function ShelfQuestion(props) {
	const { question } = props.actions;
	const Question = QUESTIONS[question.kind];
	return <Question key={question.turn} {...props} question={question} />;
}
