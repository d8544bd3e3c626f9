export default function NudgeCards() {
  return null;
}
