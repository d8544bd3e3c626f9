/** The defined tasks by name, so that a test can run one as the system would. */
export const tasks = new Map();

export const defineTask = jest.fn((name, task) => tasks.set(name, task));
