// The model follows a worked plan closely, and a shared word can find the wrong one.
import { yesOrNoAbout } from '../forms.js';
import { closestPlans } from './closestPlan.js';
import { shortTitle } from './forms/common.js';

const MOST_TRIED = 2;

const isSameKind = yesOrNoAbout({
  name: 'sameKind',
  instruction:
    'Say whether the two goals are the same kind of project, so that they take much the same steps. Their subjects may differ.',
  label: 'Alike:',
  pair: (goal, other) => `${shortTitle(goal)}\n${shortTitle(other)}`,
  examples: [
    ['Pass the HSK 4 Chinese test', 'Pass the DELF B2 French exam', 'yes'],
    ['Knit scarves for the marathon stewards', 'Run the Lisbon marathon', 'no'],
    [
      'Make a podcast where teachers answer questions',
      'Launch a podcast about local history',
      'yes',
    ],
    ['Repair the film club’s projector', 'Make a short mystery film', 'no'],
    ['Get our parking app into the stores', 'Launch a recipe sharing app', 'yes'],
    ['Measure noise on our street and write an essay', 'Write a group paper on heat islands', 'no'],
    ['Put on a birthday party for Omar', 'Throw a surprise party for Nadia’s 40th', 'yes'],
    ['Dig a frog pond in the kitchen garden', 'Start a rooftop herb garden', 'no'],
    ['Come in the top ten at the lake triathlon', 'Finish a sprint triathlon', 'yes'],
    ['Scan the old school newspapers', 'Start a newsletter on personal finance', 'no'],
  ],
});

/** The worked plan that takes much the same steps as a goal, if there is one. */
export async function planOfSameKind(goal, ask) {
  for (const { plan, isSure } of closestPlans(goal).slice(0, MOST_TRIED)) {
    if (isSure || (await isSameKind(goal, plan.goal, ask))) return plan;
  }
}
