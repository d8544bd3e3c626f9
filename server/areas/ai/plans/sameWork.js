import { termsOf } from '../../../../core/suggestions/terms.js';
import { yesOrNoAbout } from '../forms.js';
import { shortTitle } from './forms/common.js';

const MOST_ASKED_ABOUT = 2;

const isSameWork = yesOrNoAbout({
  name: 'sameWork',
  instruction: 'Say whether the new to-do is the same work as the planned one, in other words.',
  label: 'Same work:',
  pair: (planned, added) => `Planned: ${shortTitle(planned)}\nNew: ${shortTitle(added)}`,
  examples: [
    ['Make the poster', 'Design and create a poster', 'yes'],
    ['Book the hall', 'Decorate the hall', 'no'],
    ['Publish the website', 'Put the new website live', 'yes'],
    ['Write the essay', 'Proofread the essay', 'no'],
    ['Code the game and its menus', 'Develop the game', 'yes'],
    ['Sit the exam', 'Take a mock exam', 'no'],
    ['Send the invitations', 'Invite the guests by e-mail', 'yes'],
    ['Record the songs', 'Choose which songs to record', 'no'],
  ],
});

/**
 * Returns a function that says whether a title is one of `titles` in other words. Code picks those
 * that share the most with it, and the model judges each pair.
 */
export function createRepeatCheck(titles, ask) {
  const known = titles.map((title) => ({ title, terms: new Set(termsOf(title)) }));
  return async (title) => {
    const terms = [...new Set(termsOf(title))];
    const nearest = known
      .map((other) => {
        const shared = terms.filter((term) => other.terms.has(term)).length;
        return { ...other, likeness: shared / (terms.length + other.terms.size - shared) };
      })
      .filter(({ likeness }) => likeness > 0)
      .sort((a, b) => b.likeness - a.likeness);
    for (const other of nearest.slice(0, MOST_ASKED_ABOUT)) {
      if (await isSameWork(other.title, title, ask)) return true;
    }
    return false;
  };
}
