// Searching reads "ß" as "ss" and "ø" as "o", so the stored search texts are spelt that way too.
import { sql } from "kysely";

const LETTERS = { ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l", đ: "d", ı: "i", ς: "σ" };
const TABLES = [
	"members",
	"locations",
	"products",
	"containers",
	"workCenters",
	"orders",
	"counts",
	"pickOrders",
	"receipts",
];

export async function up(db) {
	for (const table of TABLES) {
		for (const [letter, plain] of Object.entries(LETTERS)) {
			await db
				.updateTable(table)
				.set({ search: sql`replace(search, ${letter}, ${plain})` })
				.where("search", "like", `%${letter}%`)
				.execute();
		}
	}
}
