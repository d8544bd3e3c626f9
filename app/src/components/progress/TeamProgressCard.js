export default function TeamProgressCard() {
  return null;
}
