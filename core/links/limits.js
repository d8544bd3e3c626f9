// A link is looked for in `searchedText` on the device, and in `sentText` by the server.
export const LINK_LIMITS = { address: 4000, title: 200, sentText: 5000, searchedText: 20_000 };
