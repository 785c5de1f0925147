// The supervisor's work list: refused actions by document, those that are ticked, and settling them.
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { LIMITS } from "../../../rules/limits";
import { plural } from "../../../rules/text";
import { device } from "../../services/device";
import { queryKeys } from "../../services/server/queryKeys";
import { useWorkStore } from "../../src/stores/workStore";
import { useServerPages, useServerWrite } from "../admin/useServer";
import { useLiveTopics, useView } from "../queue/useWork";
import { useOwner } from "../ui/usePersonalPref";
import { useTicks } from "../ui/useTicks";

const SETTLE = "/refused-actions/settle";
const DONE = { book: "Booked", dismiss: "Dismissed" };

const idsOf = (items) => items.map(({ id }) => id);

/** A heading `{id, name, items}` for each document, with its actions below in the order of their taking. */
function underHeadings(items) {
	const headings = new Map();
	for (const item of items) {
		const id = `of ${item.documentId}`;
		if (!headings.has(id))
			headings.set(id, { id, name: item.documentName ?? "Other work", items: [] });
		headings.get(id).items.unshift(item);
	}
	return [...headings.values()].flatMap((heading) => [heading, ...heading.items]);
}

export function useRefusedActions(status) {
	useLiveTopics("refused");
	const isOpen = status === "open";
	// All that one request can settle comes at once, so that Select all means all.
	const params = { status, ...(isOpen && { limit: LIMITS.bulkRecords }) };
	const pages = useServerPages(
		"/refused-actions",
		params,
		useView((view) => view.refusedActions),
	);
	const open = (pages.items ?? [])
		.filter((item) => item.status === "open")
		.slice(0, LIMITS.bulkRecords);
	const { ids, ticked, toggle, tickOnly } = useTicks(open);
	const write = useServerWrite();

	return {
		pages: { ...pages, items: pages.items && (isOpen ? underHeadings(pages.items) : pages.items) },
		open,
		ticked,
		toggle,
		isTicked: ({ id }) => ids.has(id),
		tick: (items, isOn) =>
			tickOnly([...ticked.filter((item) => !items.includes(item)), ...(isOn ? items : [])]),
		async settle(decision, details) {
			const { done, skipped } = await write(SETTLE, { ids: idsOf(ticked), decision, ...details });
			tickOnly(skipped);
			const rest = skipped.length > 0 ? `, and skipped ${skipped.length}` : "";
			return `${DONE[decision]} ${plural(done.length, "action")}${rest}`;
		},
	};
}

/** What Book would do with these items: a react-query result of `{done, skipped, stock}`. */
export function useDryRun(items, readings) {
	const http = useWorkStore((work) => work.http);
	const body = { ids: idsOf(items), decision: "book", readings, dryRun: true };
	return useQuery({
		queryKey: queryKeys.dryRun(useOwner(), body),
		queryFn: () => http.post(SETTLE, { ...body, clientOpId: device.newId() }),
		placeholderData: keepPreviousData,
		gcTime: 0,
	});
}
