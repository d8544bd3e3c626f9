body {
  margin: 0;
  padding: 16px;
  word-break: keep-all;
  overflow-wrap: anywhere;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.5 system-ui,
    sans-serif;
}
main,
nav {
  box-sizing: border-box;
  max-width: 640px;
  margin: 0 auto;
}
main {
  padding: 24px 20px 8px;
  border-radius: 16px;
  background: var(--card);
}
h1 {
  margin: 0;
  font-size: 1.625rem;
  font-weight: 400;
}
h2 {
  margin: 28px 0 0;
  color: var(--brandInk);
  font-size: 1.0625rem;
}
p,
ul {
  margin: 8px 0 16px;
}
ul {
  padding-left: 20px;
}
li + li {
  margin-top: 6px;
}
a {
  color: var(--brandInk);
}
nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  padding-top: 8px;
}
nav a {
  padding: 12px;
}
