body {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  margin: 0;
  word-break: keep-all;
  overflow-wrap: anywhere;
  background: #f7f7f7;
  color: #333333;
  font:
    16px/1.4 system-ui,
    sans-serif;
  text-align: center;
  overflow-wrap: anywhere;
}
main {
  display: grid;
  gap: 12px;
  box-sizing: border-box;
  width: min(400px, 100vw - 32px);
  margin: 16px 0;
  padding: 24px 20px;
  border-radius: 16px;
  background: #ffffff;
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
  color: #666666;
  font-size: 15px;
}
.code {
  padding: 20px 0;
  border-radius: 12px;
  background: #f2f4f7;
  color: #286668;
  font-size: 28px;
  font-weight: 700;
  letter-spacing: 6px;
  -webkit-user-select: all;
  user-select: all;
}
a {
  padding: 15px 16px;
  border-radius: 12px;
  background: #e6f4f4;
  color: #286668;
  font-weight: 700;
  text-decoration: none;
}
a.primary {
  background: #31787a;
  color: #ffffff;
}
a:active {
  opacity: 0.6;
}
