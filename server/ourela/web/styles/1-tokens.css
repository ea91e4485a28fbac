@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('/static/fonts/inter-latin-ext.woff2') format('woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF, U+20A0-20C0;
}

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('/static/fonts/inter-latin.woff2') format('woff2');
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2122, U+2212;
}

:root {
  --background: #f7f3ee;
  --surface: #ffffff;
  --muted: #eee7df;
  --foreground: #2b1b24;
  --secondary: #695b60;
  --border: #938689;
  --accent: #ff8f6b;
  --on-accent: #2b1b24;
  --accent-soft: #ffe5da;
  --accent-text: #a23a14;
  --inverse: #2b1b24;
  --on-inverse: #f7f3ee;
  --on-inverse-secondary: #cdbfc4;
  --success: #1e6b45;
  --success-soft: #e1f1e7;
  --warning: #7a5200;
  --warning-soft: #fcefc9;
  --info: #35509a;
  --info-soft: #e5eaf8;
  --danger: #b3203a;
  --danger-soft: #fde6e9;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #161114;
    --surface: #241c21;
    --muted: #33292f;
    --foreground: #f7f1ee;
    --secondary: #b9abb1;
    --border: #7d6f76;
    --accent-soft: #43271f;
    --accent-text: #ffad91;
    --inverse: #40303a;
    --success: #8fd9ae;
    --success-soft: #18321f;
    --warning: #f2cc72;
    --warning-soft: #3a2e10;
    --info: #afc2fa;
    --info-soft: #212a47;
    --danger: #ff9fae;
    --danger-soft: #431a22;
  }
}
