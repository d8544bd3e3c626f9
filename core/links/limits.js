export const LINK_LIMITS = { address: 4000, title: 200, searchedText: 20_000 };
