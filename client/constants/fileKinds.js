// The kinds of file, and what the screen says of each and of its columns. `noun` names what an
// import counts, and `dated` says what the days of an export go by.

const LINE_HINTS = {
	number: "The same in each of its rows",
	qty: "In the base unit, unless the row has a unit",
	unit: "One of the product's units, or such as g for kg",
};
const TRACKING_HINTS = {
	lot: "For products tracked by batch",
	serial: "For products tracked by serial",
	expiry: "The lot's last good day, as YYYY-MM-DD",
};
const LAST_TOUCHED = "Those last changed or worked on in these days.";

export const FILE_KINDS = {
	products: {
		label: "Products",
		about: "A row with a known SKU updates that product. A blank cell changes nothing.",
		hints: {
			sku: "The product's own code",
			baseUnit: "Such as pcs or kg",
			tracking: "none, batch or serial",
			barcode: "Separate several with semicolons",
			unitWeightKg: "The weight of one base unit",
			shelfLifeDays: "Gives each produced lot its expiry",
			units: "Such as box=12;pallet=480",
			divisible: "yes, if part of a piece can be used",
		},
	},
	recipes: {
		label: "Recipes",
		noun: "recipe",
		about: "A row for each component. A product's rows replace its recipe. Import products first.",
		hints: {
			...LINE_HINTS,
			sku: "The product that is made",
			perQty: "How much of it the components make",
			component: "The SKU of what goes in",
			tolerancePct: "In percent. A new line without one gets 2",
			stage: "Tells two lines of one component apart",
			strict: "yes, if a weight off target needs a supervisor",
			automatic: "yes, if it is deducted without a scan",
			batchQty: "How much is made at a time",
		},
	},
	locations: {
		label: "Locations",
		about: "A row with a known code updates that location. A blank cell changes nothing.",
		hints: { code: "Such as A-01", sequence: "Its place on the picking route" },
	},
	stock: {
		label: "Stock",
		about: "Each row sets one balance, and other stock stays. Import products and locations first.",
		hints: {
			location: "May be blank for stock in a container",
			container: "The code of an existing container",
			...TRACKING_HINTS,
			qty: "In the base unit",
		},
	},
	"production-orders": {
		label: "Production orders",
		about: "A new order is released with its product's recipe. A known number updates that order.",
		dated: "Orders whose latest step, such as Complete, fell in these days.",
		hints: {
			workCenter: "The work center's code",
			sku: "The product to make",
			plannedQty: "In the base unit",
			dueDate: "As YYYY-MM-DD",
		},
	},
	receipts: {
		label: "Receipts",
		noun: "receipt",
		about: "A row for each line. The rows of a known number replace its lines, so list them all.",
		dated: LAST_TOUCHED,
		hints: {
			...LINE_HINTS,
			...TRACKING_HINTS,
			location: "Where it should be stored",
			partner: "The supplier",
		},
	},
	"pick-orders": {
		label: "Pick orders",
		noun: "pick order",
		about: "A row for each line. The rows of a known number replace its lines, so list them all.",
		dated: LAST_TOUCHED,
		hints: { ...LINE_HINTS, location: "Only to pick from one location", partner: "The customer" },
	},
	movements: {
		label: "Movements",
		about: "Every stock movement, oldest first. History can be exported, but not imported.",
		dated: "Movements that happened in these days.",
	},
};
