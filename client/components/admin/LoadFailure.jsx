// Says why the server's data did not come, with a way to ask again.
import { Banner, Button } from "../ui";

export default function LoadFailure({ error, onRetry }) {
	return (
		<Banner tone="bad" text={error.message}>
			<Button title="Try again" onPress={onRetry} />
		</Banner>
	);
}
