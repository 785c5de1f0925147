// The stated limits of input. Anything past one is refused at once.

export const LIMITS = {
	jsonBytes: 1024 * 1024,
	bulkRecords: 1000,
	batchWrites: 25,
	lateDays: 7,
	reportDays: 92,
	csvBytes: 20 * 1024 * 1024,
	csvRows: 100_000,
	workbookBytes: 64 * 1024 * 1024,
	containerDepth: 8,
	name: 200,
	note: 2000,
	instructions: 10_000,
	code: 4000,
	quantity: 1_000_000_000,
	pageSize: 1000,
	// Of the items in one answer. With all that is around them, it stays under 5 MB.
	listBytes: 3_000_000,
	unfilledPackageDays: 7,
};
