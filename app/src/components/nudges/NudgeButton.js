export default function NudgeButton() {
  return null;
}
