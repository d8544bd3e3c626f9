export default function RoomPlanCard() {
  return null;
}
