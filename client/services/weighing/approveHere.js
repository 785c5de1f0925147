// A supervisor approves on an operator's device: their sign-in books the weighing that waits for them.
import { Refusal } from "../../../rules/refusal.js";
import { deviceRefusals } from "../../../rules/refusals/device.js";
import { generalRefusals } from "../../../rules/refusals/general.js";
import { hasRole } from "../../../rules/roles.js";
import { access } from "../server/access.js";
import { createHttp } from "../server/http.js";

async function bookReferred(http, { clientOpId }, newId) {
	const { items } = await http.get("/refused-actions", { params: { status: "open", limit: 1000 } });
	const item = items.find((other) => other.clientOpId === clientOpId);
	if (!item) return;
	const body = { clientOpId: newId(), ids: [item.id], decision: "book" };
	const [skipped] = (await http.post("/refused-actions/settle", body)).skipped;
	if (skipped) throw new Refusal({ ...skipped, status: 422 });
}

/**
 * `refer()` queues the weighing, once the password has proved right, and gives its action. If the
 * connection fails after that, it stays on the supervisor's list. Gives the supervisor's name.
 */
export async function approveHere({ session, sync, newId, isUnsent }, credentials, refer) {
	const supervisor = await access.signIn(session.address, credentials);
	const http = createHttp(supervisor);
	try {
		if (!hasRole(supervisor.roles, "supervisor")) throw generalRefusals.roleMissing("supervisor");
		const action = await refer();
		await sync.wake();
		if (isUnsent(action)) throw deviceRefusals.unreachable();
		await bookReferred(http, action, newId);
		await sync.refresh();
		return supervisor.user.name;
	} finally {
		// The token was never stored, so it is harmless if this does not get through.
		http.post("/auth/sign-out").catch(() => {});
	}
}
