// A request may leave its lot out where only one lies. By the time it is booked, none or several may.
import { needsOfAll } from "../../rules/actions/define.js";
import { queueRefusals } from "../../rules/refusals/queue.js";
import { holderKey } from "../../rules/stock/lines.js";
import { loadFacts } from "../actions/decide.js";

const MOST_CHOICES = 8;

export const lacksLot = ({ body }, { code }) =>
	Boolean(body.productId) && !body.lot && ["lot_needed", "lot_ambiguous"].includes(code);

/** The lot that the action meant: the only one that its place has ever held, or the `reading`. */
export async function lotMeantBy(write, action, reading) {
	const { productId } = action.body;
	const facts = await loadFacts(write, (loaded) => needsOfAll([action], loaded));
	const holders = new Set(action.definition.needs(action, facts).stock?.map(holderKey));
	const lines = await write.db
		.selectFrom("stockLines")
		.select(["lot", "locationId", "containerId"])
		.where("companyId", "=", write.companyId)
		.where("productId", "=", productId)
		.orderBy("rev", "desc")
		.execute();
	const lots = lines.filter((line) => holders.has(holderKey(line))).map(({ lot }) => lot);
	if (lots.includes(reading)) return reading;
	if (lots.length === 1) return lots[0];

	const product = facts.products.get(productId);
	if (lots.length === 0) throw queueRefusals.noLotToBook(product);
	throw queueRefusals.lotToChoose({ product, lots: lots.slice(0, MOST_CHOICES) });
}
