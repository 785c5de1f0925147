// The databases that are kept from each release, and how their content is read.
import { fileURLToPath } from "node:url";

export const RELEASES = fileURLToPath(new URL("../fixtures/databases", import.meta.url));

const linesOf = (lines, ...names) => lines.map((line) => names.map((name) => line[name]));

/** What of each record must outlast an upgrade. None of it depends on today's date. */
const RECORDS = {
	"/memberships": (member) => [member.email, member.roles, member.active],
	"/work-centers": (center) => [center.code, center.name],
	"/locations": (location) => [location.code, location.zone, location.sequence],
	"/products": (product) => [
		product.sku,
		product.baseUnit,
		product.tracking,
		linesOf(product.units, "code", "factor"),
	],
	"/containers": ({ code, kind, lines }) => [code, kind, linesOf(lines, "lot", "qtyBase").sort()],
	"/production-orders": (order) => [
		order.number,
		order.status,
		order.producedQty,
		linesOf(order.uses, "lot", "qtyBase", "weightKg"),
	],
	"/pick-orders": ({ number, status, lines }) => [
		number,
		status,
		linesOf(lines, "qtyBase", "pickedQty").sort(),
	],
	"/receipts": ({ number, lines }) => [number, linesOf(lines, "lot", "qtyBase", "status")],
	"/counts": ({ code, status, lines }) => [
		code,
		status,
		linesOf(lines, "expectedQty", "countedQty").sort(),
	],
};
const LISTS = {
	"/stock-lines": (line) => [line.lot, line.serial, line.expiry, line.qtyBase],
	"/movements": (movement) => [movement.at, movement.type, movement.lot, movement.qtyBase],
};

/** A company's content as the API gives it, by path. */
export async function readContent(api) {
	const content = {};
	for (const [path, factsOf] of Object.entries({ ...RECORDS, ...LISTS })) {
		const inFull = (item) => (path in RECORDS ? api.get(`${path}/${item.id}`) : item);
		content[path] = (await Promise.all((await api.list(path)).map(inFull))).map(factsOf);
	}
	return content;
}
