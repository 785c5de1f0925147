// Receipts and their put-away.

export function putawayRoutes() {}
