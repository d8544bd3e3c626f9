export default function RoomStanding() {
  return null;
}
