// Reads that must agree with each other.

/** Runs `read(db)` against one moment of the database, without holding up PostgreSQL's writers. */
export const inSnapshot = (db, read) =>
	db.transaction().setAccessMode("read only").setIsolationLevel("repeatable read").execute(read);
