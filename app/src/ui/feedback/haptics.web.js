// A browser can only buzz, which is not gentle.
export function tapGently() {}
