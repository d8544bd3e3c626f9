export const resourcesScreens = [];
