export default function NudgeSheet() {
  return null;
}
