// Actions of this feature.

export const containerActions = {};
