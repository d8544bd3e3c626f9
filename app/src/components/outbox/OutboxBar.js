export default function OutboxBar() {
  return null;
}
