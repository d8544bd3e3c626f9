let text = '';

export const getStringAsync = jest.fn(async () => text);

export const setStringAsync = jest.fn(async (value) => {
  text = value;
  return true;
});
