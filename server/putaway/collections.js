// What a device keeps of this feature for work without Wi-Fi.

export const putawayCollections = {};
