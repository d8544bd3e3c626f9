// How the reader's region writes dates and times. The app sets it at its start; the server never does.
export const region = { monthFirst: false, hour12: false };

export const setRegion = (habits) => Object.assign(region, habits);
