// A day's plan is the orders that are due on it, whenever they were finished.
import { createIndex } from "../tables.js";

export async function up(db) {
	await createIndex(db, "orders", ["companyId", "dueDate"], { whereSet: "dueDate" });
}
