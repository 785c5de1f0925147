// Actions of this feature.

export const putawayActions = {};
