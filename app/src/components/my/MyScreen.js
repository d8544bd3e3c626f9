export default function MyScreen() {
  return null;
}
