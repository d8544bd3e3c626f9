import SuggestScreen from '../suggestions/SuggestScreen.js';
import TodoDetailScreen from './detail/TodoDetailScreen.js';

export const todosScreens = [
  { name: 'TodoDetail', component: TodoDetailScreen, title: 'To-do', path: 'todos/:todoId' },
  { name: 'Suggest', component: SuggestScreen, title: 'Suggestions', path: 'suggestions' },
];
