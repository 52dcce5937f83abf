@font-face {
  font-family: Inter;
  font-weight: 400 800;
  font-display: swap;
  src: url(fonts/inter-latin-ext.woff2) format('woff2');
  unicode-range: U+0100-02BA, U+02BD-02C5, U+02C7-02CC, U+02CE-02D7, U+02DD-02FF, U+1E00-1E9F, U+1EF2-1EFF, U+20A0-20AB, U+20AD-20C0;
}
@font-face {
  font-family: Inter;
  font-weight: 400 800;
  font-display: swap;
  src: url(fonts/inter-latin.woff2) format('woff2');
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+02C6, U+02DA, U+02DC, U+2000-206F, U+20AC, U+2122, U+2212;
}
@font-face {
  font-family: Nunito;
  font-weight: 400 800;
  font-display: swap;
  src: url(fonts/nunito-latin-ext.woff2) format('woff2');
  unicode-range: U+0100-02BA, U+02BD-02C5, U+02C7-02CC, U+02CE-02D7, U+02DD-02FF, U+1E00-1E9F, U+1EF2-1EFF, U+20A0-20AB, U+20AD-20C0;
}
@font-face {
  font-family: Nunito;
  font-weight: 400 800;
  font-display: swap;
  src: url(fonts/nunito-latin.woff2) format('woff2');
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+02C6, U+02DA, U+02DC, U+2000-206F, U+20AC, U+2122, U+2212;
}

:root {
  color-scheme: dark;
  --background: #121212;
  --card: #1c1c1c;
  --raised: #262626;
  --control: #2c2c2e;
  --border: #333333;
  --text: #ffffff;
  --text-secondary: #a1a1a6;
  --accent: #ffad00;
}

.accent { --tone: #ffad00; --tint: #ffad0021; --tone-text: #ffd670; }
.danger { --tone: #ff6b52; --tint: #ff6b5221; --tone-text: #ffb0a3; }
.success { --tone: #3dd673; --tint: #3dd67321; }
.info { --tone: #5ab0ff; --tint: #5ab0ff21; }
.violet { --tone: #b49cff; --tint: #b49cff21; }
.neutral { --tone: #a1a1a6; --tint: #a1a1a621; }

* { box-sizing: border-box; margin: 0; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }

body {
  max-width: 1280px;
  margin: 0 auto;
  padding: 0 32px 48px;
  background: var(--background);
  color: var(--text);
  font: 0.875rem/1.45 Inter, system-ui, sans-serif;
  overflow-wrap: break-word;
  -webkit-text-size-adjust: 100%;
}

h1, h2, .brand, .button { font-family: Nunito, system-ui, sans-serif; font-weight: 800; }
h1 { font-size: 1.75rem; line-height: 1.25; }
h2 { font-size: 1.125rem; font-weight: 700; }
p { color: var(--text-secondary); }
a { color: inherit; text-decoration: none; }
a:active, button:active { opacity: 0.7; }
.hint { font-size: 0.8125rem; }

.card { padding: 16px; border: 1px solid var(--raised); border-radius: 18px; background: var(--card); }

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 0 20px;
  border: 0;
  border-radius: 999px;
  background: var(--control);
  color: var(--text);
  font-size: 0.9375rem;
  white-space: nowrap;
  cursor: pointer;
}
.button:hover { filter: brightness(1.15); }
.button.primary { background: var(--accent); color: #000000; }
.actions { display: flex; gap: 8px; }

label { display: grid; gap: 6px; color: var(--text-secondary); font-size: 0.8125rem; font-weight: 500; }
input, select {
  width: 100%;
  min-width: 0;
  height: 44px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--card);
  color: var(--text);
  /* iOS zooms in on a field whose text is smaller than 16 pixels. */
  font: 1rem Inter, system-ui, sans-serif;
  text-overflow: ellipsis;
  appearance: none;
}
select { padding-right: 36px; background: var(--card) url(chevron.svg) no-repeat right 12px center; }
input:focus-visible, select:focus-visible { outline-offset: -1px; }

.segments { display: flex; padding: 3px; border: 1px solid var(--raised); border-radius: 999px; background: var(--card); }
.segments a, .chips a {
  display: grid;
  place-items: center;
  min-height: 44px;
  padding: 0 16px;
  border-radius: 999px;
  color: var(--text-secondary);
  font-weight: 500;
  white-space: nowrap;
}
.segments a:hover, .chips a:hover { color: var(--text); }
.segments [aria-current] { background: var(--border); color: var(--text); font-weight: 600; }

.chips { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; color: var(--text-secondary); }
.chips a { border: 1px solid var(--border); background: var(--card); }
.chips [aria-current] { border-color: var(--accent); background: #ffad0021; color: var(--text); }

.tag {
  display: inline-block;
  padding: 3px 8px;
  border-radius: 8px;
  background: var(--tint);
  color: var(--tone);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}

.notice { display: grid; gap: 4px; padding: 12px 16px; border: 1px solid var(--tint); border-radius: 14px; background: var(--tint); }
.notice, .notice p { color: var(--tone-text); }
.notice h2 { font-size: 1rem; }
.notice a { color: var(--text); font-weight: 600; text-decoration: underline; text-underline-offset: 3px; }

.masthead { display: flex; align-items: center; gap: 12px 32px; padding: 20px 0 28px; }
.brand { display: flex; align-items: center; gap: 8px; min-height: 44px; font-size: 1.375rem; }
.account { display: flex; flex: 1; align-items: center; justify-content: flex-end; gap: 12px; min-width: 0; color: var(--text-secondary); }
.account span { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }

.state, .sign-in { display: grid; align-content: center; justify-items: center; gap: 8px; max-width: 400px; margin: 0 auto; padding: 32px 0; text-align: center; }
main.state { min-height: 75vh; }
.state h2 { font-size: 1.375rem; }
.state .button { margin-top: 16px; }

.sign-in { min-height: 92vh; }
.sign-in form { display: grid; gap: 16px; width: 100%; margin: 24px 0 16px; text-align: left; }
.sign-in input { height: 56px; padding: 0 16px; }
.sign-in .button { min-height: 54px; margin-top: 8px; font-size: 1.0625rem; }
