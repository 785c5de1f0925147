// Leads from a place in the minified bundle to the source, and back.
import { readFileSync } from "node:fs";
import { originalPositionFor, TraceMap } from "@jridgewell/trace-mapping";

export const sourceMapOf = (bundle) => new TraceMap(readFileSync(`${bundle}.map`, "utf8"));

/** Rewrites the bundle's frames in a stack trace as source files and lines. */
export function readableStack(bundle, stack) {
	if (!stack.includes(bundle)) return stack;
	const map = sourceMapOf(bundle);
	return stack.replaceAll(bundle, "<bundle>").replace(/<bundle>:(\d+):(\d+)/g, (frame, ...at) => {
		const { source, line } = originalPositionFor(map, { line: +at[0], column: at[1] - 1 });
		return source ? `${source.slice(1)}:${line}` : frame;
	});
}
