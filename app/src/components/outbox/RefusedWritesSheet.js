import Sheet from '../../ui/overlays/Sheet.js';
import RefusedWriteCard from './RefusedWriteCard.js';

export default function RefusedWritesSheet({ writes, onClose }) {
  return (
    <Sheet
      title="Couldn’t save"
      subtitle="These stay on this device until you discard them."
      onClose={onClose}
    >
      {writes.map((write) => (
        <RefusedWriteCard key={write.key} write={write} />
      ))}
    </Sheet>
  );
}
