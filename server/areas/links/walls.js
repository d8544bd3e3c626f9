// Pages that stand before the one that was linked: a robot check, a sign-in or a cookie consent.
// An article about any of these has more to say than a wall does.
const WALL_TEXT = 700;

const ROBOT_TITLE =
  /^(just a moment|one moment|please wait|attention required|access denied|access to this page has been denied|pardon our interruption|security check|client challenge|ddos-guard|(re|h)?captcha|(ro)?bot (check|verification)|human verification)[.…!?]*$/i;
const ROBOT_TEXT =
  /are you (a )?(robot|human)|you('re|’re| are) (not a (ro)?bot|(a )?human)|checking (your browser|if the site connection)|enable javascript and cookies|unusual traffic|(complete|solve) the (captcha|security check)|로봇이 아닙니다|자동입력 방지|사람인지 확인/i;
const ROBOT_WIDGET =
  '#challenge-form, #challenge-running, #px-captcha, .g-recaptcha, .h-captcha, .cf-turnstile, form[action*=captcha i]';
const GATE_TITLE =
  /^((please )?(sign|log)[ -]?(in|on)( ?to .+| required| or sign up)?|before you continue.*|(cookie|privacy) (consent|settings|choices)|we value your privacy|anmeld(en|ung)|connexion|iniciar sesión|(.{0,20} )?로그인|ログイン|登录)$/i;
const GATE_ADDRESS =
  /(^|[./_-])((service|n?id)?log-?[io]n|sign[-_]?in|sso|saml2?|o?auth2?|authorize|authwall|accounts|(collect|cookie-?)?consent|cookiewall)([./]|$)/i;
const WAY_BACK = /[?&](continue|next|return\w*|redirect\w*|goto|service|dest\w*|url|samlrequest)=/i;

/** `url` is where the page was found, and `wasMoved` whether the link led elsewhere. */
export function isWall($, { url, wasMoved, title, text }) {
  const titleSays = (words) => title.split(/ [|·•:–—-] |: /).some((part) => words.test(part));
  const isShort = text.length < WALL_TEXT;
  const isPresented = $('meta[property="og:title"]').length > 0;
  const hasWidget = !isPresented && $(ROBOT_WIDGET).length > 0;
  if (isShort && (titleSays(ROBOT_TITLE) || ROBOT_TEXT.test(`${title} ${text}`) || hasWidget)) {
    return true;
  }
  const asksPassword = $('input[type=password]').length > 0;
  if (titleSays(GATE_TITLE) && (asksPassword || wasMoved)) return true;
  if (!wasMoved) return false;
  const { hostname, pathname, search } = new URL(url);
  const isAtGate = GATE_ADDRESS.test(hostname + pathname);
  return isAtGate ? isShort || asksPassword || WAY_BACK.test(search) : asksPassword && isShort;
}
