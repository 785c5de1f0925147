// Inventory counts.

export function countRoutes() {}
