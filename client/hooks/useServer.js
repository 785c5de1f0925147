// Reads and writes that need a connection, unlike the queued work on the floor.
import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useCallback, useMemo, useRef } from "react";
import { device } from "../services/device";
import { queryClient } from "../services/queryClient";
import { queryKeys } from "../services/queryKeys";
import { isRefusedForGood } from "../services/queue/decisions";
import { useWorkStore } from "../src/stores/workStore";
import { useOwner } from "./usePersonalPref";

const PAGE_SIZE = 50;

/** A react-query read of one path. */
export function useServerData(path, params, options) {
	const http = useWorkStore((work) => work.http);
	const queryKey = queryKeys.server(useOwner(), path, params);
	return useQuery({
		queryKey,
		queryFn: () => http.get(path, { params }),
		enabled: Boolean(http && path),
		...options,
	});
}

/**
 * A list that is read page by page: `{items, hasMore, more(), error, retry()}`. `items` is
 * undefined at first, and while `isStale` they are still those of the last `params`.
 */
export function useServerPages(path, params) {
	const http = useWorkStore((work) => work.http);
	const query = useInfiniteQuery({
		queryKey: queryKeys.server(useOwner(), path, params, "pages"),
		queryFn: ({ pageParam: cursor }) =>
			http.get(path, { params: { limit: PAGE_SIZE, ...params, cursor } }),
		initialPageParam: null,
		getNextPageParam: ({ nextCursor }) => nextCursor,
		placeholderData: keepPreviousData,
		enabled: Boolean(http),
	});
	const { data, error, hasNextPage, isFetching } = query;
	return {
		items: useMemo(() => data?.pages.flatMap(({ items }) => items), [data]),
		isStale: query.isPlaceholderData,
		hasMore: hasNextPage,
		more: () => hasNextPage && !isFetching && query.fetchNextPage(),
		error,
		retry: query.refetch,
	};
}

/**
 * Gives `write(path, body, method)`, which throws a Refusal. Sending the same again after a lost
 * answer keeps its clientOpId, so it is never booked twice.
 */
export function useServerWrite() {
	const owner = useOwner();
	const unanswered = useRef(null);
	return useCallback(
		async (url, body = {}, method = "POST") => {
			const { http, sync } = useWorkStore.getState();
			const request = JSON.stringify([method, url, body]);
			if (unanswered.current?.request !== request)
				unanswered.current = { request, clientOpId: device.newId() };
			try {
				const answer = await http.request({
					method,
					url,
					data: { ...body, clientOpId: unanswered.current.clientOpId },
				});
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
