// How a record reads where another one refers to it.

/** "Flour (FL-1)" for what has a name, and else its code. Undefined for a row that is not there. */
export function nameIn(view, table, id) {
	const { name, sku, code = sku } = view[table].get(id) ?? {};
	return name ? `${name} (${code})` : code;
}

/** The first free code after this one: A-09 gives A-10. A code without digits gives none. */
export function nextCode(code, isTaken = () => false) {
	const [, start, digits, end] = /^(.*?)(\d{1,9})(\D*)$/.exec(code) ?? [];
	if (!digits) return "";
	for (let number = Number(digits) + 1; ; number++) {
		const next = start + String(number).padStart(digits.length, "0") + end;
		if (!isTaken(next)) return next;
	}
}
