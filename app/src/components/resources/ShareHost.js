export default function ShareHost() {
  return null;
}
