// The `verify` command.
import { openExisting, withDatabase } from "../db/open.js";
import { findImbalances } from "../stock/verify.js";

export async function verify(options) {
	const faults = await withDatabase(openExisting(options), findImbalances);
	for (const { id, sku, balance, movements } of faults) {
		console.error(`${sku}, stock line ${id}: balance ${balance}, movements ${movements}`);
	}
	if (faults.length > 0) process.exitCode = 1;
	else console.log("Every balance equals the sum of its movements.");
}
