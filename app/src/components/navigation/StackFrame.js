import OutboxBar from '../outbox/OutboxBar.js';
import PausedWhileHidden from './PausedWhileHidden.js';
import RoomGate from './RoomGate.js';

export default function StackFrame({ needsRoom, children }) {
  const screen = (
    <PausedWhileHidden>
      <OutboxBar />
      {children}
    </PausedWhileHidden>
  );
  return needsRoom ? <RoomGate>{screen}</RoomGate> : screen;
}
