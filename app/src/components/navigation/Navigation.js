import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectSessionStatus } from '../../store/sessionSlice.js';
import ErrorBoundary from './ErrorBoundary.js';
import SessionNavigator from './SessionNavigator.js';

// After a crash, the screen that failed must not be the one that opens.
const ROOM_LIST = { routes: [{ name: 'Rooms' }] };

export default function Navigation() {
  const status = useSelector(selectSessionStatus);
  const [initialState, setInitialState] = useState();
  if (status === 'loading') return null;

  return (
    <ErrorBoundary onReset={() => setInitialState(ROOM_LIST)}>
      <SessionNavigator initialState={initialState} />
    </ErrorBoundary>
  );
}
