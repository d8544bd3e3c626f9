export default function WeekStrip() {
  return null;
}
