export default function AppleSignInButton() {
  return null;
}
