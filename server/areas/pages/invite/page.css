:root {
  color-scheme: light dark;
  --page: #f7f7f7;
  --card: #ffffff;
  --field: #f2f4f7;
  --tint: #e6f4f4;
  --accent: #31787a;
  --text: #333333;
  --muted: #666666;
  --brandInk: #286668;
  --inverse: #ffffff;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0f1516;
    --card: #1a2224;
    --field: #252f32;
    --tint: #1c3638;
    --accent: #6ccbcd;
    --text: #e7edee;
    --muted: #a5b2b5;
    --brandInk: #86d8d9;
    --inverse: #0b1f20;
  }
}
body {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  margin: 0;
  word-break: keep-all;
  overflow-wrap: anywhere;
  background: var(--page);
  color: var(--text);
  font:
    16px/1.4 system-ui,
    sans-serif;
  text-align: center;
}
main {
  display: grid;
  gap: 12px;
  box-sizing: border-box;
  width: min(400px, 100vw - 32px);
  margin: 16px 0;
  padding: 24px 20px;
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 1px 4px rgb(0 0 0 / 8%);
}
img {
  justify-self: center;
  border-radius: 50%;
}
h1 {
  margin: 0;
  font-size: 26px;
  font-weight: 400;
  line-height: 1.25;
}
p {
  margin: 0;
  color: var(--muted);
  font-size: 15px;
}
.code {
  padding: 20px 0;
  border-radius: 12px;
  background: var(--field);
  color: var(--brandInk);
  font-size: 28px;
  font-weight: 700;
  letter-spacing: 6px;
  -webkit-user-select: all;
  user-select: all;
}
a {
  padding: 15px 16px;
  border-radius: 12px;
  background: var(--tint);
  color: var(--brandInk);
  font-weight: 700;
  text-decoration: none;
}
a.primary {
  background: var(--accent);
  color: var(--inverse);
}
a:active {
  opacity: 0.6;
}
