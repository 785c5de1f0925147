// Hands a screen the kind of record that its route names.
import { kindOf } from "../../services/admin/kinds";
import { useAccountStore } from "../../src/stores/accountStore";
import { Empty } from "../ui";
import AdminFrame from "./AdminFrame";

/** The screen also gets the `session`, and starts afresh for each kind and record. */
export default function screenOfKind(KindScreen) {
	return function ScreenOfKind(props) {
		const session = useAccountStore((account) => account.session);
		const { kind: kindId, id } = props.route.params;
		const kind = kindOf(kindId);
		if (kind)
			return session && <KindScreen key={`${kindId}/${id}`} {...{ ...props, kind, session }} />;
		return (
			<AdminFrame title="Admin">
				<Empty
					icon="help-circle-outline"
					title="No such page"
					hint="Go back to choose a section."
				/>
			</AdminFrame>
		);
	};
}
