// A company's people. An account belongs to one company, so a membership's id is its user's.
import { generalRefusals } from "../../rules/refusals/general.js";
import { revokeTokensOf } from "../auth/tokens.js";
import { rowsOf } from "./store.js";

const supervises = ({ roles, active }) => active && roles.includes("supervisor");

async function checkAnotherSupervisor(write, memberId) {
	const other = await rowsOf(write, memberships)
		.where("id", "!=", memberId)
		.where("active", "=", 1)
		.where("roles", "like", '%"supervisor"%')
		.limit(1)
		.executeTakeFirst();
	if (!other) throw generalRefusals.lastSupervisor();
}

export const memberships = {
	table: "members",
	noun: "member",
	keyField: "email",
	searchText: ({ email, name }) => `${email} ${name}`,
	fromRow: ({ id, email, name, roles, active }) => ({
		userId: id,
		email,
		name,
		roles: JSON.parse(roles),
		active: active === 1,
	}),
	async toRow(write, { id, email, name, roles, active = true, passwordHash }, before) {
		if (before && supervises(before) && !supervises({ roles, active })) {
			await checkAnotherSupervisor(write, id);
		}
		if (before && (passwordHash || !active)) await revokeTokensOf(write.db, id);
		return {
			email,
			name,
			roles: JSON.stringify([...new Set(roles)]),
			active: active ? 1 : 0,
			...(passwordHash && { passwordHash, passwordSetAt: write.now }),
		};
	},
};
