// The lines that are ticked to be marked missing. One that is counted meanwhile loses its tick.
import { useState } from "react";
import { lastEntry } from "../../../rules/counts/tally";

const stateOf = (line) => lastEntry(line)?.id ?? null;

/** Gives the same as `useTicks`. */
export function useShelfTicks(lines) {
	const [seen, setSeen] = useState(() => new Map());
	const ticked = seen.size > 0 ? lines.filter((line) => seen.get(line.id) === stateOf(line)) : [];
	const ids = new Set(ticked.map(({ id }) => id));
	const tickOnly = (chosen) => setSeen(new Map(chosen.map((line) => [line.id, stateOf(line)])));
	const toggle = (toggled) => tickOnly(lines.filter(({ id }) => ids.has(id) !== (id === toggled)));
	return { ids, ticked, tickOnly, toggle };
}
