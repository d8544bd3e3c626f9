// Every screen, with its address under /app/. A screen acts on the open room unless it says not.
import {
  CalendarDaysIcon,
  FolderIcon,
  HouseIcon,
  ListChecksIcon,
  UserIcon,
} from '../../ui/icons.js';
import SignInScreen from '../auth/SignInScreen.js';
import SignUpScreen from '../auth/SignUpScreen.js';
import CalendarScreen from '../calendar/CalendarScreen.js';
import { historyScreens } from '../history/screens.js';
import HomeScreen from '../home/HomeScreen.js';
import MyScreen from '../my/MyScreen.js';
import { myScreens } from '../my/screens.js';
import { progressScreens } from '../progress/screens.js';
import ResourcesScreen from '../resources/ResourcesScreen.js';
import { resourcesScreens } from '../resources/screens.js';
import { roomScreens } from '../rooms/screens.js';
import { routineScreens } from '../routines/screens.js';
import { todosScreens } from '../todos/screens.js';
import TodosScreen from '../todos/list/TodosScreen.js';

export const SIGNED_OUT_SCREENS = [
  { name: 'SignIn', component: SignInScreen, title: 'Sign in', path: 'sign-in' },
  { name: 'SignUp', component: SignUpScreen, title: 'Create account', path: 'sign-up' },
];

export const TABS = [
  { name: 'Home', component: HomeScreen, title: 'Home', path: 'home', icon: HouseIcon },
  { name: 'Todos', component: TodosScreen, title: 'To-dos', path: 'todos', icon: ListChecksIcon },
  {
    name: 'Calendar',
    component: CalendarScreen,
    title: 'Calendar',
    path: 'calendar',
    icon: CalendarDaysIcon,
  },
  {
    name: 'Resources',
    component: ResourcesScreen,
    title: 'Resources',
    path: 'resources',
    icon: FolderIcon,
  },
  { name: 'My', component: MyScreen, title: 'My', path: 'my', icon: UserIcon },
];

/** The Room list comes first: it lies under every other screen. */
export const STACK_SCREENS = [
  ...roomScreens,
  { name: 'Account', component: MyScreen, title: 'My', path: 'account', needsRoom: false },
  ...progressScreens,
  ...todosScreens,
  ...routineScreens,
  ...historyScreens,
  ...resourcesScreens,
  ...myScreens,
];

export const needsRoom = (name) =>
  STACK_SCREENS.find((screen) => screen.name === name)?.needsRoom ?? true;
