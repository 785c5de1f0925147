// Where output goes, and under which lot and expiry.
import { outputExpiry } from "../../../rules/production/expiry";
import * as field from "../../../rules/schemas/fields";

import { useView } from "../../hooks/queue/useWork";
import { storageBody } from "../../services/production/completionDraft";
import { withPlannedUses } from "../../services/production/material";
import { actorNow } from "../../src/stores/workStore";
import { Card, Input, Labelled, Stack } from "../ui";
import EarlierComponent from "./EarlierComponent";
import OutputLocationRow from "./OutputLocationRow";

const HALF = { flexGrow: 1, flexBasis: 130 };

/** `entered` holds what the worker has chosen so far, and `onChange(fields)` adds to it. */
export default function StorageFields({ order: given, product, entered, onChange }) {
	const view = useView();
	// Whatever is stored takes its automatic lines with it, whose lots can shorten the expiry.
	const producedQty = given.producedQty > given.storedQty ? given.producedQty : given.plannedQty;
	const isDated = product.tracking !== "none";
	const made = { ...given, producedQty };
	const isOwn = product.id === given.productId;
	const order = isDated && isOwn ? withPlannedUses(view, made, actorNow()) : given;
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
			{isDated && (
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
			{isDated && (
				<EarlierComponent
					order={order}
					product={product}
					expiry={expiry}
					onTake={(day) => onChange({ expiry: day })}
				/>
			)}
		</>
	);
}
