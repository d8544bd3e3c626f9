export const shareReducer = (state = {}) => state;
