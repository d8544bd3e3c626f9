/** What the browser draws around the app: its bars, scroll bars, autofill and the bare page. */
export function matchSystemLook(_choice, { colors, scheme }) {
  // `only` keeps a browser from darkening the light theme by itself.
  document.documentElement.style.colorScheme = `only ${scheme}`;
  for (const meta of document.querySelectorAll('meta[name=theme-color]')) {
    meta.content = colors.card;
  }
}
