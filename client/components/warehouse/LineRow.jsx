// A Row of a long document. Its props are plain values, so a scan redraws only the rows it changed.
import { memo } from "react";
import { Row } from "../ui";

/** `onChoose(id)` should be a constant, and is left out for a row that cannot be tapped. */
function LineRow({ id, onChoose, ...row }) {
	return <Row {...row} onPress={onChoose && (() => onChoose(id))} />;
}

export default memo(LineRow);
