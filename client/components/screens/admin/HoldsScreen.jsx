// The lots and serials that are on hold, and those that were.
import { useMemo, useState } from "react";
import { holdRefusals } from "../../../../rules/refusals/holds";
import { useAddressState } from "../../../hooks/admin/useAddressState";
import { useServerPages, useServerWrite } from "../../../hooks/admin/useServer";
import { useLiveTopics, useView } from "../../../hooks/queue/useWork";
import { useDebounced } from "../../../hooks/ui/useDebounced";
import { nameOf } from "../../../services/recall/events";
import { ListFrame } from "../../admin";
import { ProductChooser } from "../../layout";
import { HoldCard, HoldDialog, WhyDialog } from "../../recall";
import { Button } from "../../ui";

const TABS = [
	{ value: "held", label: "On hold" },
	{ value: "released", label: "Released" },
];
const NO_HOLDS = {
	icon: "lock-open-outline",
	title: "No holds here",
	hint: "Scan the label of a lot that nobody should use, or tap Hold a lot.",
};

function TrackedChooser({ products, ...chooser }) {
	const onlyIds = useMemo(
		() => products.all().flatMap(({ id, tracking }) => (tracking === "none" ? [] : id)),
		[products],
	);
	return <ProductChooser title="Hold a lot of" onlyIds={onlyIds} {...chooser} />;
}

export default function HoldsScreen() {
	const view = useView();
	const write = useServerWrite();
	const [status, setStatus] = useAddressState("status", "held");
	const [query, setQuery] = useAddressState("q", "");
	const [question, setQuestion] = useState({});
	const q = useDebounced(query.trim()) || undefined;
	useLiveTopics("stock");

	const close = () => setQuestion({});
	function askToHold({ product, lot, serial }) {
		if (product.tracking === "none") throw holdRefusals.nothingToHold(product);
		setQuestion({ toHold: { product, lot, serial } });
	}
	const { choosing, toHold, toRelease } = question;
	async function release(reason) {
		await write(`/lot-holds/${toRelease.id}/release`, { reason });
		return `${nameOf(view, toRelease)} is released`;
	}
	const scan = { prompt: "Scan a lot's label to hold it", on: { product: askToHold } };
	return (
		<ListFrame
			pages={useServerPages("/lot-holds", { status, q }, view.stockLines)}
			row={(hold) => (
				<HoldCard view={view} hold={hold} onRelease={() => setQuestion({ toRelease: hold })} />
			)}
			tabs={{ label: "State", options: TABS, value: status, onChange: setStatus }}
			search={{ value: query, onChange: setQuery }}
			empty={NO_HOLDS}
			scan={scan}
			footer={
				<Button
					main
					icon="lock-closed-outline"
					title="Hold a lot"
					onPress={() => setQuestion({ choosing: true })}
				/>
			}
		>
			{choosing && (
				<TrackedChooser
					products={view.products}
					scan={scan}
					onChoose={(product) => askToHold({ product })}
					onClose={close}
				/>
			)}
			{toHold && <HoldDialog {...toHold} onClose={close} />}
			{toRelease && (
				<WhyDialog
					title="Release this hold?"
					text={`${nameOf(view, toRelease)} can then be used and picked again.`}
					action="Release"
					onConfirm={release}
					onClose={close}
				/>
			)}
		</ListFrame>
	);
}
