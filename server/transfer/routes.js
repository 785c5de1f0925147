// CSV import and export.

export function transferRoutes() {}
