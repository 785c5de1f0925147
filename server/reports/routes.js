// Lot tracing.

export function reportRoutes() {}
