// Crashlytics has no web client, so reports stay in the browser's console.
export function reportError(error) {
  console.error(error);
}
