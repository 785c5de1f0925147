// The dialogs of a container: which product, how much of it, and where the container goes.
import { useCallback, useMemo } from "react";
import { familyOf } from "../../../rules/stock/containers";
import { inWalkingOrder } from "../../../rules/picking/route";
import { sortedBy } from "../../../rules/text";
import { useOnce } from "../../hooks/ui/useOnce";
import { childrenIn } from "../../../rules/facts/stock";
import { attempt } from "../../hooks/queue/attempt";
import { Chooser } from "../layout";
import { containerRow, productEntries } from "./contentRows";
import TransferDialog from "./TransferDialog";

const rowOf = ({ row }) => row;

function WhichProduct({ view, container, location, actions }) {
	const { type, lines } = actions.question;
	const items = useMemo(() => productEntries(view, lines), [view, lines]);
	const ask = (match, fresh) => actions.askQuantity(type, fresh, match);
	const adding = type === "add";
	return (
		<Chooser
			title={`${adding ? "Add to" : "Remove from"} ${container.code}`}
			subtitle={adding && `From what lies loose at ${location.code}`}
			items={items}
			describe={rowOf}
			empty={adding ? `Nothing lies loose at ${location.code}` : "Container is empty"}
			scan={{ prompt: "Scan a product, or tap one", on: { product: ask } }}
			onChoose={(entry) => attempt((fresh) => ask(entry, fresh))}
			onClose={actions.dismiss}
		/>
	);
}

function WhereTo({ view: { containers, locations }, container, actions }) {
	const once = useOnce();
	const items = useMemo(() => {
		const own = new Set(familyOf(container, childrenIn({ containers })).map(({ id }) => id));
		const usable = (table) => table.all().filter(({ id, archived }) => !archived && !own.has(id));
		return [
			...usable(locations)
				.sort(inWalkingOrder)
				.map((location) => ({ location })),
			...sortedBy(usable(containers), ({ code }) => code).map((other) => ({ container: other })),
		];
	}, [container, containers, locations]);
	const describe = useCallback(
		({ location, container: other }) =>
			other
				? containerRow({ containers, locations }, other)
				: { icon: "location-outline", title: location.code, detail: location.zone },
		[containers, locations],
	);
	return (
		<Chooser
			title={`Move ${container.code} to`}
			items={items}
			describe={describe}
			scan={{
				prompt: "Scan a location or a container",
				on: { location: actions.move, container: actions.move },
			}}
			onChoose={(target) => once(() => actions.move(target))}
			onClose={actions.dismiss}
		/>
	);
}

const DIALOGS = { product: WhichProduct, quantity: TransferDialog, destination: WhereTo };

/** `actions` come from `useContainerActions`. */
export default function ContainerQuestion({ view, container, actions }) {
	const Asked = DIALOGS[actions.question.ask];
	const location = view.locations.get(actions.question.locationId);
	return <Asked view={view} container={container} location={location} actions={actions} />;
}
