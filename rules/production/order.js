// The shape of a production order, and the entries that work adds to it.
import { minus, plus, total } from "../quantities.js";
import { generalRefusals } from "../refusals/general.js";
import { orderRefusals } from "../refusals/orders.js";
import { sameText } from "../text.js";

export const OPEN_STATUSES = ["released", "accepted", "running", "paused"];
export const ORDER_STATUSES = [...OPEN_STATUSES, "completed", "cancelled"];

/** The lists of an order that only grow: steps and notes, deductions, output and scrap. */
export const ENTRY_LISTS = ["events", "uses", "outputs", "scraps"];

/** What work changes on an order, as it stands at release. */
export const NO_PROGRESS = {
	producedQty: 0,
	storedQty: 0,
	status: "released",
	statusMoment: null,
	runMs: 0,
	pausedMs: 0,
	operatorId: null,
	pauseReason: null,
	lot: null,
	expiry: null,
	serials: [],
};

export const isFinished = ({ status }) => status === "completed" || status === "cancelled";
export const isUnderWay = ({ status }) => status === "running" || status === "paused";

/** The order with one more entry, stamped with who acted and when. */
export function withEntry(order, list, entry, { userId, sentBy, at }) {
	const taken = entry.id?.toLowerCase();
	if (taken && order[list].some(({ id }) => id?.toLowerCase() === taken))
		throw generalRefusals.idTaken();
	const stamped = { userId, at, ...entry, ...(sentBy && { sentBy }) };
	return { ...order, [list]: [...order[list], stamped] };
}

/** Marks an entry of `list` as undone. Gives the order and the entry as it was. */
export function reverseEntry(order, list, entryId, { userId, at }) {
	const entry = order[list].find(({ id }) => sameText(id, entryId));
	if (!entry) throw generalRefusals.notFound("Entry");
	if (entry.reversed) throw orderRefusals.alreadyUndone(null, { moot: true });
	const undone = { ...entry, reversed: true, reversedBy: userId, reversedAt: at };
	const entries = order[list].map((other) => (other === entry ? undone : other));
	return { order: { ...order, [list]: entries }, entry };
}

export const inEffect = (entries) => entries.filter(({ reversed }) => !reversed);

/** The product of an entry, which is the order's own unless it names another. */
export const productIdOf = (order, entry) => entry.productId ?? order.productId;

export const scrapQty = (order) => total(inEffect(order.scraps));

/** Scrap took its share of the material too. */
export const madeQtyOf = (order) => plus(order.producedQty, scrapQty(order));

/** The output that is recorded, and not in stock yet. */
export const unstoredQty = (order) => minus(order.producedQty, order.storedQty);
