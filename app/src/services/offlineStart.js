// A phone app has its files on the device, and its store updates it.
export function prepareOfflineStart() {}
