// Lengths count what a person sees as one character; see text.js.
export const TEXT_LIMITS = {
  displayName: 20,
  roomName: 40,
  goal: 200,
  categoryName: 20,
  todoTitle: 100,
  memo: 2000,
  eventTitle: 100,
  eventNote: 2000,
  routineTitle: 100,
  routineNote: 500,
  folderName: 30,
  nudgeMessage: 100,
  inquiry: 2000,
  suspensionReason: 200,
};

export const RECORDS_PER_ROOM = {
  categories: 100,
  todos: 5000,
  events: 2000,
  folders: 100,
  resources: 2000,
  routines: 30,
};

export const TEXT_MEGABYTES_PER_ROOM = 50;
export const MEMBERS_PER_ROOM = 20;
export const ROOMS_PER_USER = 100;
export const PHOTOS_PER_TODO = 4;
export const EVENTS_PER_SERIES = 53;
export const TODOS_PER_REQUEST = 200;
export const FILL_IN_DAYS = 7;
export const ROUTINE_DAYS_PER_REQUEST = 62;
export const FEED_PAGE_SIZE = 30;
export const IDEMPOTENCY_KEY_DAYS = 90;
export const PASSWORD_LENGTH = { min: 8, max: 256 };
export const YEARS = { first: 2000, last: 2099 };
