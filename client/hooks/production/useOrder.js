// One production order. One that was finished long ago is not on the device, and is fetched.
import { useServerData } from "../admin/useServer";
import { useHasData, useView } from "../queue/useWork";

/** Gives `{order, error}`, and neither while it loads or without an id. */
export function useOrder(id) {
	const held = useView((view) => view.orders.get(id));
	const isMissing = useHasData() && id && !held;
	const { data, error } = useServerData(
		isMissing ? `/production-orders/${encodeURIComponent(id)}` : null,
	);
	return { order: held ?? data, error };
}
