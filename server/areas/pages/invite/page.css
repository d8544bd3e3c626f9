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
