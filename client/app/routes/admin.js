// The screens of this feature.

export const ADMIN_ROUTES = [];
