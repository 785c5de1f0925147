// Looks up a lot both ways: what went into it, and which orders used it.
import { useState } from "react";
import { outcomeOf } from "../../../../rules/refusal";
import { stockRefusals } from "../../../../rules/refusals/stock";
import { resolveScan } from "../../../../rules/resolveScan";
import { useServerData } from "../../../hooks/admin/useServer";
import { useHasData } from "../../../hooks/queue/useWork";
import { currentView } from "../../../src/stores/workStore";
import { AdminFrame } from "../../admin";
import { Banner, Button, Empty, Input, Skeletons, Stack } from "../../ui";
import { LotLinks } from "../../weighing";

const GROW = { flex: 1 };

function Findings({ lot, productId }) {
	const { data, error, refetch } = useServerData("/lot-trace", { lot, productId });
	const hasProducts = useHasData();
	if (error)
		return (
			<Banner tone="bad" text={error.message}>
				<Button title="Try again" onPress={refetch} />
			</Banner>
		);
	if (!data || !hasProducts) return <Skeletons />;
	if (data.items.length === 0)
		return (
			<Empty
				icon="search-outline"
				title={`No lot is named ${lot}`}
				hint="Check its spelling, or scan its label."
			/>
		);
	return data.items.map((trace) => <LotLinks key={trace.productId} trace={trace} />);
}

export default function LotTraceScreen({ navigation, route }) {
	const { lot, productId } = route.params ?? {};
	const [typed, setTyped] = useState(lot ?? "");

	function lookUp(text, ofProduct) {
		setTyped(text);
		navigation.setParams({ lot: text.trim() || undefined, productId: ofProduct });
	}

	/** With the cursor in the field, a scanner types its whole label there. */
	function submit({ nativeEvent: { text } }) {
		const label = outcomeOf(() => resolveScan(currentView(), text)).value?.find((one) => one.lot);
		lookUp(label?.lot ?? text, label?.product?.id);
	}

	const on = {
		product(match) {
			if (!match.lot) throw stockRefusals.labelWithoutLot();
			lookUp(match.lot, match.product.id);
		},
		text: (text) => lookUp(text),
	};
	return (
		<AdminFrame scan={{ prompt: "Scan a lot's label", on }}>
			<Stack row>
				<Input
					label="Lot"
					placeholder="Lot"
					value={typed}
					onChangeText={setTyped}
					onSubmitEditing={submit}
					enterKeyHint="search"
					style={GROW}
				/>
				<Button fill="amber" title="Look up" onPress={() => lookUp(typed)} />
			</Stack>
			{lot ? (
				<Findings lot={lot} productId={productId} />
			) : (
				<Empty
					icon="git-network-outline"
					title="Type or scan a lot"
					hint="See what went into it, and which orders used it."
				/>
			)}
		</AdminFrame>
	);
}
