import { useDeferredValue, useMemo } from 'react';
import { useSelector } from 'react-redux';

const WHOLE_STATE = { devModeChecks: { identityFunctionCheck: 'never' } };

/**
 * Like useSelector, but a change is worked out only after all that is urgent has been drawn. The
 * caller runs again on every change to the store, so what it draws should be memoised.
 */
export function useDeferredSelector(select) {
  const state = useDeferredValue(useSelector((whole) => whole, WHOLE_STATE));
  return useMemo(() => select(state), [select, state]);
}
