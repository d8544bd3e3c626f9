export const notificationsReducer = (state = {}) => state;
