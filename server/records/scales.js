// Scales, so that a weighing can be held against what its scale is good for.

const fieldsOf = ({ code, capacityKg, readabilityKg, checkDueOn = null }) => ({
	code,
	capacityKg,
	readabilityKg,
	checkDueOn,
});

export const scales = {
	table: "scales",
	noun: "scale",
	keyField: "code",
	fromRow: fieldsOf,
	toRow: (_write, scale) => fieldsOf(scale),
};
