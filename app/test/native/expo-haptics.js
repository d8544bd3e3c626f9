export const ImpactFeedbackStyle = { Soft: 'soft' };
export const impactAsync = jest.fn(async () => {});
