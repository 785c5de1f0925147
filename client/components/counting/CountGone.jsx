// The screen of a count that this device does not hold.
import { useNavigation } from "@react-navigation/native";
import { Screen } from "../layout";
import { Button, Empty } from "../ui";

export default function CountGone({ id }) {
	const navigation = useNavigation();
	return (
		<Screen title="Count">
			<Empty
				icon="archive-outline"
				title="This count is not open"
				hint="It was posted or archived. Its result is on the server."
			>
				<Button title="See the result" onPress={() => navigation.replace("CountReview", { id })} />
			</Empty>
		</Screen>
	);
}
