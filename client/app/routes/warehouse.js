// The screens of this feature.

export const WAREHOUSE_ROUTES = [];
