// The screens of this feature.

export const WEIGHING_ROUTES = [];
