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
