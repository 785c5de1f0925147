// The columns of each kind of file. Every cell is checked by the rule of its field in the forms.
import {
	containerSchema,
	locationSchema,
	productionOrderSchema,
	productSchema,
	stockAdjustmentSchema,
	workCenterSchema,
} from "../schemas/records.js";

const [product, location, order, adjustment] = [
	productSchema,
	locationSchema,
	productionOrderSchema,
	stockAdjustmentSchema,
].map((schema) => schema.shape);

/** `type` is code, codes, text, choice, number or date. `aliases` are other headers that mean it. */
const optional = (name, type, rule, aliases = []) => ({ name, type, rule, aliases });
const required = (...column) => ({ ...optional(...column), required: true });

const sku = required("sku", "code", product.sku, ["product code", "item code", "item number"]);

export const IMPORT_COLUMNS = {
	products: [
		sku,
		required("name", "text", product.name, ["product name", "item name", "description"]),
		required("baseUnit", "text", product.baseUnit, ["unit", "uom", "unit of measure"]),
		optional("tracking", "choice", product.tracking),
		optional("barcode", "codes", product.barcodes, ["barcodes", "ean", "gtin", "upc"]),
		optional("unitWeightKg", "number", product.unitWeightKg, ["weight kg"]),
	],
	locations: [
		required("code", "code", location.code, ["location", "location code"]),
		optional("zone", "text", location.zone),
		optional("sequence", "number", location.sequence),
	],
	stock: [
		sku,
		// A container may stand nowhere.
		{ ...required("location", "code", location.code, ["location code"]), unless: "container" },
		optional("container", "code", containerSchema.shape.code, ["container code"]),
		optional("lot", "code", adjustment.lot, ["lot number", "batch", "batch number"]),
		optional("serial", "code", adjustment.serial, ["serial number"]),
		optional("expiry", "date", adjustment.expiry, [
			"expiry date",
			"expiration date",
			"best before",
		]),
		required("qty", "number", adjustment.qtyBase, ["quantity"]),
	],
	"production-orders": [
		required("number", "code", order.number, ["order", "order number"]),
		required("workCenter", "code", workCenterSchema.shape.code, ["work centre"]),
		sku,
		required("plannedQty", "number", order.plannedQty, ["planned quantity", "qty", "quantity"]),
		optional("dueDate", "date", order.dueDate, ["due"]),
	],
};

export const columnNames = (kind) => IMPORT_COLUMNS[kind].map(({ name }) => name);
