export const BackgroundTaskResult = { Success: 1, Failed: 2 };
export const BackgroundTaskStatus = { Restricted: 1, Available: 2 };

export const getStatusAsync = jest.fn(async () => BackgroundTaskStatus.Available);
export const registerTaskAsync = jest.fn(async () => {});
export const unregisterTaskAsync = jest.fn(async () => {});
