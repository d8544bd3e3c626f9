export const myScreens = [];
