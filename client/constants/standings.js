// How a sum looks and reads against its target.

export const STANDINGS = {
	under: { label: "Under target", tone: "amber", icon: "ellipse-outline" },
	within: { label: "On target", tone: "emerald", icon: "checkmark-circle" },
	over: { label: "Over target", tone: "rose", icon: "arrow-up-circle" },
	implausible: { label: "Far over target", tone: "rose", icon: "alert-circle" },
};
