// The fields that several forms share.

export const productOf = ({ productId }, view) => view.products.get(productId);

const trackedBy = (tracking) => (values, view) => productOf(values, view)?.tracking === tracking;

export const PRODUCT_FIELD = {
	name: "productId",
	label: "Product",
	type: "ref",
	table: "products",
};

export const locationField = (name, label, more) => ({
	name,
	label,
	type: "ref",
	table: "locations",
	...more,
});

/** A quantity in the base unit of the product that is chosen beside it. */
export const quantityField = (name = "qtyBase", label = "Quantity") => ({
	name,
	label,
	type: "number",
	unit: (values, view) => productOf(values, view)?.baseUnit,
});

/** A serial needs no lot, but keeps one that came with it from another system. */
const hasLot = (values, view) =>
	trackedBy("batch")(values, view) ||
	(trackedBy("serial")(values, view) && values.id && values.lot);

export const TRACKING_FIELDS = [
	{ name: "lot", label: "Lot", required: true, when: hasLot },
	{ name: "expiry", label: "Expiry", type: "day", optional: true, when: hasLot },
	{ name: "serial", label: "Serial", required: true, when: trackedBy("serial") },
];

export const componentsField = (hint) => ({
	name: "components",
	label: "Components",
	type: "lines",
	noun: "component",
	hint,
	fields: [
		PRODUCT_FIELD,
		quantityField(),
		{ name: "tolerancePct", label: "Tolerance", type: "number", unit: () => "%", optional: true },
		{ name: "stage", label: "Stage", optional: true },
		{ name: "strict", label: "Strict", type: "flag" },
		{ name: "automatic", label: "Automatic", type: "flag" },
		{ name: "substitutes", label: "Substitutes", type: "refs", table: "products", optional: true },
	],
});

const capitalised = (word) => word[0].toUpperCase() + word.slice(1);

export const optionsOf = (values) => values.map((value) => ({ value, label: capitalised(value) }));
