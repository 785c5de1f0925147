// Actions of this feature.

export const countActions = {};
