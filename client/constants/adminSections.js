// The sections of Admin, as its sidebar and a phone's menu list them.

const screen = (name, title, icon) => ({ id: name, name, title, icon });
const records = (kind, title, icon) => ({
	id: kind,
	name: "Records",
	params: { kind },
	title,
	icon,
});

export const OVERVIEW = screen("Admin", "Overview", "briefcase-outline");

export const SECTION_GROUPS = [
	{
		title: "Work",
		sections: [
			records("production-orders", "Production orders", "construct-outline"),
			screen("Board", "Kanban board", "albums-outline"),
			records("pick-orders", "Pick orders", "cart-outline"),
			records("receipts", "Receipts", "download-outline"),
			records("counts", "Counts", "clipboard-outline"),
		],
	},
	{
		title: "Company",
		sections: [
			records("products", "Products", "pricetag-outline"),
			records("locations", "Locations", "location-outline"),
			records("containers", "Containers", "cube-outline"),
			records("work-centers", "Work centers", "hammer-outline"),
			records("scales", "Scales", "speedometer-outline"),
			records("memberships", "Members", "people-outline"),
		],
	},
	{
		title: "Stock",
		sections: [
			screen("Balances", "Balances", "layers-outline"),
			screen("Movements", "Movements", "swap-horizontal-outline"),
			screen("Holds", "Quality holds", "lock-closed-outline"),
			screen("Recall", "Recall", "git-network-outline"),
			screen("Refused", "Refused actions", "alert-circle-outline"),
		],
	},
	{
		title: "Tools",
		sections: [
			screen("Files", "Import and export", "document-text-outline"),
			screen("Scale", "Scale screen", "scale-outline"),
		],
	},
];

const ALL_SECTIONS = [OVERVIEW, ...SECTION_GROUPS.flatMap(({ sections }) => sections)];

/** A section by its id: a kind of record, or else its route's name. */
export const sectionOf = (id) => ALL_SECTIONS.find((section) => section.id === id);
