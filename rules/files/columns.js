// The columns of each kind of file. Every cell is checked by the rule of its field in the forms.
import * as field from "../schemas/fields.js";
import { componentsSchema, locationSchema, productSchema } from "../schemas/records.js";

const product = productSchema.shape;
const component = componentsSchema.element.shape;
const location = locationSchema.shape;

/**
 * `type` is code, barcodes, text, choice, flag, number, percent, date or units. `aliases` are other headers
 * that mean it.
 */
const optional = (name, type, rule, aliases = []) => ({ name, type, rule, aliases });
const required = (...column) => ({ ...optional(...column), required: true });

/** A required column whose cell may be blank when the `other` one is filled. */
const unless = (other, column) => ({ ...column, unless: other });

const UNIT_ALIASES = ["unit", "uom", "unit of measure"];

const sku = required("sku", "code", product.sku, ["product code", "item code", "item number"]);
const numberOf = (...aliases) => required("number", "code", field.label, aliases);
const lineQty = required("qty", "number", field.positive, ["quantity"]);
const lineUnit = optional("unit", "text", field.name, UNIT_ALIASES);

const trackingColumns = [
	optional("lot", "code", field.optionalLabel, ["lot number", "batch", "batch number"]),
	optional("serial", "code", field.optionalLabel, ["serial number"]),
	optional("expiry", "date", field.day, ["expiry date", "expiration date", "best before"]),
];

export const IMPORT_COLUMNS = {
	products: [
		sku,
		required("name", "text", product.name, ["product name", "item name", "description"]),
		required("baseUnit", "text", product.baseUnit, UNIT_ALIASES),
		optional("tracking", "choice", product.tracking),
		optional("barcode", "barcodes", product.barcodes, ["barcodes", "ean", "gtin", "upc"]),
		optional("unitWeightKg", "number", product.unitWeightKg, ["weight kg"]),
		optional("shelfLifeDays", "number", product.shelfLifeDays, [
			"shelf life",
			"shelf life in days",
		]),
		optional("units", "units", product.units, ["other units"]),
		optional("divisible", "flag", product.divisible),
	],
	recipes: [
		sku,
		unless("component", required("perQty", "number", field.positive, ["per quantity", "makes"])),
		required("component", "code", product.sku, ["component sku", "component code", "ingredient"]),
		lineQty,
		lineUnit,
		optional("tolerancePct", "percent", field.percentage, ["tolerance"]),
		optional("stage", "text", component.stage),
		optional("strict", "flag", component.strict),
		optional("automatic", "flag", component.automatic),
		optional("batchQty", "number", field.batchSize, ["batch size"]),
	],
	locations: [
		required("code", "code", location.code, ["location", "location code"]),
		optional("zone", "text", location.zone),
		optional("sequence", "number", location.sequence),
	],
	stock: [
		sku,
		// A container may stand nowhere.
		unless("container", required("location", "code", location.code, ["location code"])),
		optional("container", "code", field.label, ["container code"]),
		...trackingColumns,
		required("qty", "number", field.quantity, ["quantity"]),
	],
	"production-orders": [
		numberOf("order", "order number"),
		required("workCenter", "code", field.label, ["work centre"]),
		sku,
		required("plannedQty", "number", field.positive, ["planned quantity", "qty", "quantity"]),
		optional("dueDate", "date", field.day, ["due"]),
	],
	receipts: [
		numberOf("receipt", "receipt number"),
		sku,
		lineQty,
		lineUnit,
		required("location", "code", location.code, ["location code", "target", "target location"]),
		...trackingColumns,
		optional("partner", "text", field.name, ["supplier", "vendor"]),
	],
	"pick-orders": [
		numberOf("order", "order number", "pick order"),
		sku,
		lineQty,
		lineUnit,
		optional("location", "code", location.code, ["location code", "only from"]),
		optional("partner", "text", field.name, ["customer"]),
	],
};

export const columnNames = (kind) => IMPORT_COLUMNS[kind].map(({ name }) => name);
