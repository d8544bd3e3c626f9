// Model-labelled. `specifics` are patterns of which a plan must keep at least half, and `steps`
// are the steps that a sound plan has, each a pattern that one to-do must match.
export const plannable = (goal, specifics, ...steps) => ({
  goal,
  language: 'en',
  specifics,
  steps,
});
export const inLanguage = (language, ...rest) => ({ ...plannable(...rest), language });
export const vague = (goal) => ({ goal, vague: true });
