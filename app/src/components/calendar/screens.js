export const calendarScreens = [];
