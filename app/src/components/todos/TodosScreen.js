export default function TodosScreen() {
  return null;
}
