// Reads and writes that need a connection, unlike the queued work on the floor.
import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useCallback, useEffect, useMemo, useRef } from "react";
import { codeFor } from "../../../rules/codes";
import { containerIdsIn } from "../../../rules/facts/containerIds";
import { device } from "../../services/device";
import { queryClient } from "../../services/server/queryClient";
import { queryKeys } from "../../services/server/queryKeys";
import { isRefusedForGood } from "../../services/queue/decisions";
import { useWorkStore } from "../../src/stores/workStore";
import { useOwner } from "../ui/usePersonalPref";

const PAGE_SIZE = 50;

/** Old work names packages that have since been emptied, whose codes the device has to ask for. */
async function read(http, path, params) {
	const answer = await http.get(path, { params });
	const { view, sync } = useWorkStore.getState();
	const unknown = containerIdsIn(answer).filter((id) => !view.containers.get(id));
	if (unknown.length > 0) await sync?.findContainers(unknown.map((id) => codeFor("container", id)));
	return answer;
}

/** A react-query read of one path. */
export function useServerData(path, params, options) {
	const http = useWorkStore((work) => work.http);
	const queryKey = queryKeys.server(useOwner(), path, params);
	return useQuery({
		queryKey,
		queryFn: () => read(http, path, params),
		enabled: Boolean(http && path),
		...options,
	});
}

/**
 * A list that is read page by page: `{items, more(), error, retry()}`, with no `items` at first.
 * While `isStale`, the items are still those of the last `params`.
 * It is read again whenever `sign` changes, such as the working set's table of the same records.
 */
export function useServerPages(path, params, sign) {
	const http = useWorkStore((work) => work.http);
	const query = useInfiniteQuery({
		queryKey: queryKeys.server(useOwner(), path, params, "pages"),
		queryFn: ({ pageParam: cursor }) => read(http, path, { limit: PAGE_SIZE, ...params, cursor }),
		initialPageParam: null,
		getNextPageParam: ({ nextCursor }) => nextCursor,
		placeholderData: keepPreviousData,
		enabled: Boolean(http),
	});
	const { data, error, hasNextPage, isFetchingNextPage, refetch } = query;
	const seen = useRef(sign);
	useEffect(() => {
		if (seen.current !== sign) refetch();
		seen.current = sign;
	}, [sign, refetch]);
	return {
		items: useMemo(() => data?.pages.flatMap(({ items }) => items), [data]),
		more: () => hasNextPage && !isFetchingNextPage && query.fetchNextPage(),
		isStale: query.isPlaceholderData,
		error,
		retry: refetch,
	};
}

/**
 * Gives `write(path, body, method, upload)`, which throws a Refusal. Sending the same again after
 * a lost answer keeps its clientOpId, so it is never booked twice. With an `upload`, `{id, request}`,
 * the file is the body and the fields go in the query.
 */
export function useServerWrite() {
	const owner = useOwner();
	const unanswered = useRef(null);
	return useCallback(
		async (url, body = {}, method = "POST", upload) => {
			const { http, sync } = useWorkStore.getState();
			const request = JSON.stringify([method, url, body, upload?.id]);
			if (unanswered.current?.request !== request)
				unanswered.current = { request, clientOpId: device.newId() };
			const fields = { ...body, clientOpId: unanswered.current.clientOpId };
			const payload = upload ? { ...upload.request, params: fields } : { data: fields };
			try {
				const answer = await http.request({ method, url, ...payload });
				unanswered.current = null;
				await Promise.all([
					sync.refresh(),
					queryClient.invalidateQueries({ queryKey: queryKeys.server(owner) }),
				]);
				return answer;
			} catch (error) {
				if (isRefusedForGood(error)) unanswered.current = null;
				throw error;
			}
		},
		[owner],
	);
}
