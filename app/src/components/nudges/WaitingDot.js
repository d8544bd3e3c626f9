export default function WaitingDot() {
  return null;
}
