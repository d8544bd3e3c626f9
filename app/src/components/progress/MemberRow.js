export default function MemberRow() {
  return null;
}
