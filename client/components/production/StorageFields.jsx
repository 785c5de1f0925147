// Where output goes, and under which lot and expiry.
import { firstToExpire, outputExpiry } from "../../../rules/production/expiry";
import * as field from "../../../rules/schemas/fields";
import { itemText } from "../../../rules/wording";
import { useView } from "../../hooks/queue/useWork";
import { storageBody } from "../../services/production/completionDraft";
import { actorNow } from "../../src/stores/workStore";
import { Banner, Button, Card, Input, Labelled, Stack } from "../ui";
import OutputLocationRow from "./OutputLocationRow";

const HALF = { flexGrow: 1, flexBasis: 130 };

function EarlierComponent({ order, expiry, onTake }) {
	const first = firstToExpire(order);
	const component = useView((view) => view.products.get(first?.productId));
	if (!first || (expiry && expiry < first.expiry)) return null;
	const text = `${itemText(component, first)} expires on ${first.expiry}`;
	if (expiry === first.expiry) return <Banner tone="info" text={text} />;
	return (
		<>
			<Banner tone="warn" text={text} detail="That is earlier than this output." />
			<Button title={`Expire on ${first.expiry}`} onPress={() => onTake(first.expiry)} />
		</>
	);
}

/** `entered` holds what the worker has chosen so far, and `onChange(fields)` adds to it. */
export default function StorageFields({ order, product, entered, onChange }) {
	const view = useView();
	const body = storageBody(view, order, product, entered);
	const isDate = !body.expiry || field.day.safeParse(body.expiry).success;
	const stated = { lot: body.lot, expiry: isDate ? body.expiry : null };
	const expiry = outputExpiry(order, product, stated, actorNow());
	const isCut = isDate && body.expiry && body.expiry !== expiry;
	return (
		<>
			<Card flush>
				<OutputLocationRow
					place={body}
					onChoose={({ id }) => onChange({ outputLocationId: id, containerId: null })}
				/>
			</Card>
			{product.tracking !== "none" && (
				<Stack row wrap align="flex-start">
					<Stack style={HALF}>
						<Labelled icon="pricetags-outline" label="Output lot">
							<Input
								scans="own"
								label="Output lot"
								value={entered.lot ?? body.lot}
								placeholder={body.lot}
								onChangeText={(lot) => onChange({ lot })}
							/>
						</Labelled>
					</Stack>
					<Stack style={HALF}>
						<Labelled
							icon="calendar-outline"
							label="Expiry"
							error={!isDate && "Write it as YYYY-MM-DD"}
							hint={isCut ? `It keeps until ${expiry} at most` : !expiry && "Does not expire"}
						>
							<Input
								scans="own"
								label="Expiry"
								invalid={!isDate}
								value={entered.expiry ?? expiry ?? ""}
								placeholder={expiry ?? "YYYY-MM-DD"}
								onChangeText={(text) => onChange({ expiry: text.trim() })}
							/>
						</Labelled>
					</Stack>
				</Stack>
			)}
			{product.tracking !== "none" && (
				<EarlierComponent
					order={order}
					expiry={expiry}
					onTake={(day) => onChange({ expiry: day })}
				/>
			)}
		</>
	);
}
