// Imports products, whose barcodes and uses reach beyond their own rows.
import { barcodeClashes, dropBarcodes, indexBarcodes } from "../records/barcodes.js";
import { products } from "../records/products.js";
import { forbiddenChanges } from "../records/uses.js";
import { USES } from "../uses.js";
import { changing } from "./checks.js";
import { inParts, SAVED_ROWS } from "./inParts.js";
import { productLayout } from "./layouts.js";
import { recordImport } from "./recordImport.js";

const asRecords = recordImport(productLayout);

const ownerOf = ({ row, id, draft }) => ({
	row,
	id,
	sku: draft.sku,
	barcodes: JSON.parse(draft.barcodes),
	units: JSON.parse(draft.units),
});

export const productImport = {
	...asRecords,
	dependsOn: [products],

	async judgeTogether(scope, entries, faults) {
		await asRecords.judgeTogether(scope, entries, faults);
		const changed = changing(entries);
		const batch = { claimed: new Map(), replaced: new Set(changed.map(({ id }) => id)) };
		for await (const part of inParts(changed)) {
			for (const { product, refusal } of await barcodeClashes(scope, part.map(ownerOf), batch)) {
				faults.add(product.row, "barcode", refusal);
			}
			if (faults.isFull()) return;
		}
	},

	async judgeUses(scope, entries, faults) {
		const changes = entries.flatMap(({ fixedChange }) => fixedChange ?? []);
		for (const { record, refusal } of await forbiddenChanges(scope, USES, products, changes)) {
			faults.add(record.row, refusal.details.field, refusal);
		}
	},

	async save(write, entries) {
		await asRecords.save(write, entries);
		const changed = changing(entries);
		const old = changed.filter(({ isNew }) => !isNew);
		for await (const part of inParts(old, SAVED_ROWS)) await dropBarcodes(write, part);
		for await (const part of inParts(changed, SAVED_ROWS)) {
			await indexBarcodes(write, part.map(ownerOf));
		}
	},
};
