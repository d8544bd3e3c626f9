const KEY = 'goalrooms/session';

export const savedSession = {
  load: async () => JSON.parse(localStorage.getItem(KEY)),
  save: async (session) => localStorage.setItem(KEY, JSON.stringify(session)),
  clear: async () => localStorage.removeItem(KEY),
  /** Another tab signed in or out. */
  onChange(listener) {
    window.addEventListener('storage', ({ key }) => key === KEY && listener());
  },
};
