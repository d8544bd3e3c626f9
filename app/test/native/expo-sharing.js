/** Push `{ shareType: 'text', value }` here to stand for another app's share. */
export const sharedPayloads = [];

export const getSharedPayloads = jest.fn(() => [...sharedPayloads]);

export const clearSharedPayloads = jest.fn(() => {
  sharedPayloads.length = 0;
});

export const shareAsync = jest.fn(async () => {});
