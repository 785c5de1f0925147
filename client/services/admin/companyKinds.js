// The records that describe a company. kinds.js says what a kind is.
import { codeFor } from "../../../rules/codes.js";
import { ROLES } from "../../../rules/roles.js";
import {
	containerSchema,
	locationSchema,
	membershipSchema,
	productSchema,
	scaleSchema,
	workCenterSchema,
} from "../../../rules/schemas/records.js";
import { isKeptInPieces } from "../../../rules/units/table.js";
import { dotted, kgText } from "../../../rules/wording.js";
import {
	componentsField,
	locationField,
	optionsOf,
	PRODUCT_FIELD,
	quantityField,
} from "../forms/fields.js";
import { productLabel } from "../printing/labels.js";
import { nameIn } from "./names.js";

const CODE_FIELD = { name: "code", label: "Code", input: { autoCapitalize: "characters" } };
const NAME_FIELD = { name: "name", label: "Name", input: { autoCapitalize: "sentences" } };
const DEACTIVATED = { label: "Deactivated", tone: "slate" };

const products = {
	noun: "product",
	keyField: "sku",
	table: "products",
	scanned: "product",
	stockFilter: "productId",
	importable: true,
	purpose: "Add what you make, and what it is made from.",
	schema: productSchema,
	fields: [
		{ ...CODE_FIELD, name: "sku", label: "SKU" },
		NAME_FIELD,
		{
			name: "baseUnit",
			label: "Base unit",
			hint: "Such as pcs, kg or l. With a unit of mass, a scale gives the quantity.",
		},
		{
			name: "divisible",
			label: "Divisible",
			type: "flag",
			when: isKeptInPieces,
			hint: "Pieces are whole numbers, unless they are divisible.",
		},
		{
			name: "tracking",
			label: "Tracking",
			type: "choice",
			options: optionsOf(["none", "batch", "serial"]),
			initial: "none",
			hint: "Unit and tracking are fixed once stock, a recipe or open work has the product.",
		},
		{
			name: "unitWeightKg",
			label: "Unit weight",
			type: "number",
			unit: () => "kg",
			optional: true,
			hint: "Lets a scale count pieces. For a liquid in litres, it is the density.",
		},
		{
			name: "shelfLifeDays",
			label: "Shelf life",
			type: "number",
			unit: () => "days",
			optional: true,
			hint: "Gives each produced lot its expiry.",
		},
		{
			name: "expiryFromComponents",
			label: "Expiry from components",
			type: "flag",
			when: ({ tracking }) => tracking !== "none",
			hint: "A produced lot expires with its first component, if that is sooner.",
		},
		{ name: "barcodes", label: "Barcodes", type: "texts", hint: "Scan or type them, one a line." },
		{
			name: "units",
			label: "Other units",
			type: "lines",
			noun: "unit",
			hint: ({ baseUnit }) => `A box of 12 ${baseUnit || "pcs"} has the factor 12.`,
			fields: [
				{ name: "code", label: "Unit" },
				{ name: "factor", label: "Factor", type: "number" },
				{ name: "barcode", label: "Unit's barcode", optional: true },
			],
		},
		{
			name: "recipe",
			label: "Recipe",
			type: "group",
			fields: [
				componentsField(
					"An order takes these, scaled to its planned quantity. On a strict line, an excess or " +
						"a typed weight needs a supervisor. An automatic one follows the output.",
				),
				{
					name: "perQty",
					label: "Quantity that they make",
					type: "number",
					initial: 1,
					when: ({ components, byProducts }) => components.length + byProducts.length > 0,
				},
				{
					name: "batchQty",
					label: "Batch size",
					type: "number",
					optional: true,
					hint: "A larger order is weighed batch by batch.",
					when: ({ components }) => components.length > 0,
				},
				{
					name: "byProducts",
					label: "By-products",
					type: "lines",
					noun: "by-product",
					hint: "What else comes out of that quantity. Operators store it from the order.",
					fields: [PRODUCT_FIELD, quantityField()],
				},
				{
					name: "instructions",
					label: "Instructions",
					optional: true,
					wide: true,
					hint: "Shown on the order before it is started.",
					input: {
						multiline: true,
						autoCapitalize: "sentences",
						onSubmitEditing: undefined,
						style: { minHeight: 96 },
					},
				},
			],
		},
	],
	finish({ recipe, ...input }) {
		const isEmpty =
			recipe.components.length + recipe.byProducts.length === 0 && !recipe.instructions.trim();
		return { ...input, recipe: isEmpty ? null : { perQty: 1, ...recipe } };
	},
	carried: ({ baseUnit, tracking }) => ({ baseUnit, tracking }),
	describe: ({ sku, name, baseUnit, tracking, recipe }) => ({
		title: name,
		detail: dotted(sku, baseUnit, tracking !== "none" && `by ${tracking}`, recipe && "recipe"),
	}),
	label: (product) => ({ ...productLabel(product), product }),
};

const locations = {
	noun: "location",
	keyField: "code",
	table: "locations",
	scanned: "location",
	stockFilter: "locationId",
	importable: true,
	purpose: "Add the shelves and floor spaces where stock lies.",
	schema: locationSchema,
	fields: [
		{ ...CODE_FIELD, hint: "Such as A-01." },
		{ name: "zone", label: "Zone", optional: true, hint: "A picker can keep to one zone." },
		{
			name: "sequence",
			label: "Sequence",
			type: "number",
			optional: true,
			hint: "A picking route goes from low to high.",
		},
	],
	finish: (input) => ({ ...input, sequence: input.sequence ?? 0 }),
	carried: ({ zone, sequence }) => ({ zone, sequence: sequence + 1 }),
	describe: ({ code, zone, sequence }) => ({
		title: code,
		detail: dotted(zone && `Zone ${zone}`, `Sequence ${sequence}`),
	}),
	label: ({ code, zone }) => ({
		code: codeFor("location", code),
		title: code,
		detail: dotted("Location", zone),
	}),
};

const containers = {
	noun: "container",
	keyField: "code",
	table: "containers",
	scanned: "container",
	stockFilter: "containerId",
	purpose: "Add the bins, pallets and packages that people scan.",
	schema: containerSchema,
	fields: [
		CODE_FIELD,
		{
			name: "kind",
			label: "Kind",
			type: "choice",
			options: optionsOf(["container", "package"]),
			initial: "container",
		},
		locationField("locationId", "Location", { optional: true, when: ({ parentId }) => !parentId }),
		{
			name: "parentId",
			label: "Inside",
			type: "ref",
			table: "containers",
			optional: true,
			hint: "It then goes wherever that container goes.",
		},
		{ name: "tareKg", label: "Tare", type: "number", unit: () => "kg", optional: true },
	],
	carried: ({ code, ...rest }) => rest,
	describe: ({ code, kind, parentId, locationId }, view) => ({
		title: code,
		detail: dotted(
			kind === "package" ? "Package" : "Container",
			parentId && `in ${nameIn(view, "containers", parentId)}`,
			locationId && `at ${nameIn(view, "locations", locationId)}`,
		),
	}),
	label: ({ id, code, kind }) => ({
		code: codeFor("container", id),
		title: code,
		detail: kind === "package" ? "Package" : "Container",
	}),
};

const workCenters = {
	noun: "work center",
	keyField: "code",
	table: "workCenters",
	scanned: "workCenter",
	purpose: "Add the lines and machines where operators register.",
	schema: workCenterSchema,
	fields: [
		CODE_FIELD,
		NAME_FIELD,
		locationField("outputLocationId", "Output location", {
			optional: true,
			hint: "Finished goods go here, unless their order says otherwise.",
		}),
		locationField("supplyLocationId", "Supply location", {
			optional: true,
			hint: "Material that is used as planned comes from here.",
		}),
	],
	describe: ({ code, name, outputLocationId: output }, view) => ({
		title: name,
		detail: dotted(code, output && `output to ${nameIn(view, "locations", output)}`),
	}),
	label: ({ code, name }) => ({ code: codeFor("workCenter", code), title: code, detail: name }),
};

const weightField = (name, label, hint) => ({
	name,
	label,
	type: "number",
	unit: () => "kg",
	hint,
});

const describeScale = ({ code, capacityKg, readabilityKg, checkDueOn }) => ({
	title: code,
	detail: dotted(
		`Up to ${kgText(capacityKg)} in steps of ${kgText(readabilityKg)}`,
		checkDueOn && `check by ${checkDueOn}`,
	),
});

const scales = {
	noun: "scale",
	keyField: "code",
	table: "scales",
	purpose: "List a scale, and a weighing that it is not fit for is questioned.",
	schema: scaleSchema,
	fields: [
		{ ...CODE_FIELD, hint: "The scale id in the codes that it shows." },
		weightField("capacityKg", "Capacity", "The most that it weighs."),
		weightField("readabilityKg", "Readability", "Its smallest step: 0.001 for 1 g."),
		{ name: "checkDueOn", label: "Next check", type: "day", optional: true },
	],
	describe: describeScale,
	label: (scale) => ({ code: scale.code, ...describeScale(scale) }),
};

const PERSON_FIELDS = [
	{ ...NAME_FIELD, input: { autoCapitalize: "words" } },
	{ name: "email", label: "E-mail", input: { inputMode: "email", autoComplete: "off" } },
	{
		name: "roles",
		label: "Roles",
		type: "choices",
		options: optionsOf(ROLES),
		initial: ["operator"],
		hint: "A handler has containers and put-away. A supervisor has everything.",
	},
];

const PASSWORD_FIELD = {
	name: "password",
	label: "Password",
	type: "password",
	hint: "8 characters or more. They can change it under Settings.",
};

const RESET_FIELD = {
	...PASSWORD_FIELD,
	label: "New password",
	optional: true,
	hint: "A new password signs them out on every device.",
};

const memberships = {
	noun: "member",
	keyField: "email",
	table: "people",
	purpose: "Give your people access.",
	schema: membershipSchema,
	fields: [...PERSON_FIELDS, PASSWORD_FIELD],
	// One's own password is changed with the current one in hand.
	fieldsOf: ({ id }, { user }) =>
		id === user.id ? PERSON_FIELDS : [...PERSON_FIELDS, RESET_FIELD],
	links: ({ id }, { user }) =>
		id === user.id ? [{ title: "Change password", icon: "key-outline", to: ["Password"] }] : [],
	carried: ({ roles }) => ({ roles }),
	tabs: [{ label: "All", params: {} }],
	retirement: ({ active }) =>
		active
			? {
					action: "Deactivate",
					done: "Deactivated",
					change: { active: false },
					question: "They are signed out at once. Their past work stays on record.",
				}
			: { action: "Reactivate", done: "Reactivated", change: { active: true } },
	describe: ({ name, email, roles, active }) => ({
		title: name,
		detail: dotted(email, roles.join(", ")),
		state: active ? null : DEACTIVATED,
	}),
	labelNoun: "badge",
	label: ({ name, email }, _view, { company }) => ({
		code: codeFor("badge", company.serverName, { email }),
		title: name,
		detail: email,
	}),
};

export const COMPANY_KINDS = {
	products,
	locations,
	containers,
	"work-centers": workCenters,
	scales,
	memberships,
};
