// The screens of this feature.

export const COUNTING_ROUTES = [];
