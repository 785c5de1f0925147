// The cache of server data.
import { QueryClient } from "@tanstack/react-query";

// A LAN without internet is online, so requests never wait for the browser's verdict.
const networkMode = "always";

export const queryClient = new QueryClient({
	defaultOptions: { queries: { networkMode, retry: false }, mutations: { networkMode } },
});
