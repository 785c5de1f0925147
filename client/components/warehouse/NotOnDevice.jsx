// The screen of a record that this device does not hold, or that a supervisor has archived.
import { Screen } from "../layout";
import { Empty } from "../ui";

export default function NotOnDevice({ noun, hint }) {
	return (
		<Screen title={noun}>
			<Empty icon="help-circle-outline" title={`${noun} not found`} hint={hint} />
		</Screen>
	);
}
