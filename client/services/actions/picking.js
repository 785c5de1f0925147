// Actions of this feature.

export const pickingActions = {};
