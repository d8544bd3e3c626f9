export const todosScreens = [];
