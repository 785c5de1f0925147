// Picking orders.

export function pickingRoutes() {}
