// Lists what a bulk action skipped, each with its reason.
import { Button, Card, List, Row } from "../ui";
import Dialog from "./Dialog";

const MOST_WITHOUT_LIST = 8;

const row = ({ id, name, message }) => (
	<Row key={id} icon="remove-circle-outline" tone="amber" title={name} detail={message} />
);

/** `skipped` are `{id, name, message}`. */
export default function SkippedDialog({ title, skipped, onClose }) {
	const long = skipped.length > MOST_WITHOUT_LIST;
	return (
		<Dialog
			list={long}
			title={title}
			onClose={onClose}
			footer={<Button main title="OK" onPress={onClose} />}
		>
			{long ? (
				<List rows data={skipped} renderItem={({ item }) => row(item)} />
			) : (
				<Card flush>{skipped.map(row)}</Card>
			)}
		</Dialog>
	);
}
