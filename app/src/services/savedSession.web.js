const KEY = 'goalrooms/session';
const UNENDED_KEY = 'goalrooms/unended';

export const savedSession = {
  load: async () => JSON.parse(localStorage.getItem(KEY)),
  save: async (session) => localStorage.setItem(KEY, JSON.stringify(session)),
  clear: async () => localStorage.removeItem(KEY),
  loadUnended: async () => JSON.parse(localStorage.getItem(UNENDED_KEY)) ?? [],
  saveUnended: async (tokens) => localStorage.setItem(UNENDED_KEY, JSON.stringify(tokens)),
  /** Another tab signed in or out. */
  onChange(listener) {
    window.addEventListener('storage', ({ key }) => key === KEY && listener());
  },
};
