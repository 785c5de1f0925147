// The kinds of CSV file, and what the screen says of each and of its columns.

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
			lot: "For products tracked by batch",
			serial: "For products tracked by serial",
			expiry: "The lot's last good day, as YYYY-MM-DD",
			qty: "In the base unit",
		},
	},
	"production-orders": {
		label: "Production orders",
		about: "A new order is released with its product's recipe. A known number updates that order.",
		hints: {
			workCenter: "The work center's code",
			sku: "The product to make",
			plannedQty: "In the base unit",
			dueDate: "As YYYY-MM-DD",
		},
	},
	movements: {
		label: "Movements",
		about: "Every stock movement, oldest first. History can be exported, but not imported.",
	},
};
