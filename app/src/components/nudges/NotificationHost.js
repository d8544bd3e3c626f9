export default function NotificationHost() {
  return null;
}
