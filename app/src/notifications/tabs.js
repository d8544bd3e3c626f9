/** A phone runs one copy of the app, so there is nothing to share out. See tabs.web.js. */
export const tabs = {
  takeTurns: (_, signal, task) => task(signal),
  tellOthers() {},
  onTold: () => () => {},
};
