/** A labelled ring or bar is read out with its value; one without a label only decorates. */
export function progressAccess(label, percent) {
  if (!label) return {};
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(percent ?? 0),
  };
}
