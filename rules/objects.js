// Copies of objects, for code that runs for every request or row.

/**
 * As `{...object, ...fields}`. Where that adds a field, Node 20 gives each copy a shape of its own,
 * which makes it ten times slower to build and slow to read.
 */
export const withFields = (object, fields) => Object.assign({}, object, fields);
