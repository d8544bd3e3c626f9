/** Rounded, but 100 only when all are done and 0 only when none is. Null with nothing to do. */
export function percentOf(done, total) {
  if (total === 0) return null;
  if (done === 0) return 0;
  if (done === total) return 100;
  return Math.min(99, Math.max(1, Math.round((done / total) * 100)));
}

export const percentLabel = (percent) => (percent === null ? '—' : `${percent}%`);
