// The catalogue, balances and their history. Quantities are integer thousandths.
import { createIndex, createRecordTable, createTable } from "../tables.js";

async function createCatalogue(db) {
	await createRecordTable(db, "locations", { code: "text", zone: "text", sequence: "integer" });
	await createRecordTable(db, "products", {
		sku: "text",
		name: "text",
		baseUnit: "text",
		tracking: "text",
		units: "text",
		barcodes: "text",
		unitWeightKg: "double precision?",
		shelfLifeDays: "integer?",
		recipe: "text?",
	});
	await createTable(db, "barcodes", { companyId: "text", key: "text", productId: "text" }, [
		"companyId",
		"key",
	]);
	await createIndex(db, "barcodes", ["productId"]);

	await createRecordTable(db, "containers", {
		code: "text",
		kind: "text",
		locationId: "text?",
		parentId: "text?",
		tareKg: "double precision?",
		movedAt: "text",
	});
	await createIndex(db, "containers", ["parentId"], { whereSet: "parentId" });
	await createIndex(db, "containers", ["locationId"]);
	await createTable(db, "containerMoves", {
		id: "text",
		companyId: "text",
		containerId: "text",
		fromLocationId: "text?",
		locationId: "text?",
		parentId: "text?",
		userId: "text",
		at: "text",
		rev: "bigint",
	});
	await createIndex(db, "containerMoves", ["containerId", "at"]);
}

async function createLedger(db) {
	await createTable(db, "stockLines", {
		id: "text",
		companyId: "text",
		key: "text",
		productId: "text",
		locationId: "text?",
		containerId: "text?",
		lot: "text?",
		lotKey: "text",
		serial: "text?",
		serialKey: "text?",
		expiry: "text?",
		receivedAt: "text",
		qty: "bigint",
		observedAt: "text?",
		rev: "bigint",
	});
	await createIndex(db, "stockLines", ["key"], { unique: true });
	await createIndex(db, "stockLines", ["companyId", "id"]);
	await createIndex(db, "stockLines", ["companyId", "rev"]);
	await createIndex(db, "stockLines", ["productId", "lotKey"]);
	await createIndex(db, "stockLines", ["serialKey"], { whereSet: "serialKey" });
	for (const holder of ["locationId", "containerId"]) {
		await createIndex(db, "stockLines", [holder, "productId"], { whereSet: holder });
	}

	await createTable(db, "movements", {
		id: "text",
		companyId: "text",
		type: "text",
		productId: "text",
		lot: "text?",
		lotKey: "text?",
		serial: "text?",
		qty: "bigint",
		fromLineId: "text?",
		toLineId: "text?",
		fromRef: "text?",
		toRef: "text?",
		orderId: "text?",
		countId: "text?",
		entryId: "text?",
		observationId: "text?",
		note: "text?",
		userId: "text",
		at: "text",
		clientOpId: "text",
		rev: "bigint",
	});
	await createIndex(db, "movements", ["companyId", "id"]);
	await createIndex(db, "movements", ["productId", "id"]);
	for (const side of ["fromLineId", "toLineId"]) {
		await createIndex(db, "movements", [side, "at"], { whereSet: side });
	}
	for (const column of ["orderId", "countId", "lotKey"]) {
		await createIndex(db, "movements", [column, "id"], { whereSet: column });
	}

	await createTable(db, "observations", {
		id: "text",
		companyId: "text",
		lineId: "text",
		countId: "text?",
		at: "text",
		rev: "bigint",
	});
	await createIndex(db, "observations", ["lineId", "at"]);
}

export async function up(db) {
	await createCatalogue(db);
	await createLedger(db);
}
