// Prints QR labels.
import { plural } from "../../../rules/text";
import { printPage } from "../../services/device/paper";
import { labelPage } from "../../services/printing/labels";
import { Button } from "../ui";
import Dialog from "./Dialog";

/** `labels` are `{code, title, detail}`. */
export default function LabelDialog({ labels, onClose }) {
	const print = <Button main title="Print" onPress={() => printPage(labelPage(labels))} />;
	return <Dialog title={plural(labels.length, "label")} footer={print} onClose={onClose} />;
}
