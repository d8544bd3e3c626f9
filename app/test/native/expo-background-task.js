export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export const registerTaskAsync = jest.fn(async () => {});
export const unregisterTaskAsync = jest.fn(async () => {});
