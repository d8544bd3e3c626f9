export default function AwayControl() {
  return null;
}
