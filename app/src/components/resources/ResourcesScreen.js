export default function ResourcesScreen() {
  return null;
}
