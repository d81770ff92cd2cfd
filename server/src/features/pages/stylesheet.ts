/** The colours and type of LOOK.md. It is inlined, so a page needs no second request. */
export const STYLESHEET = `
:root {
  color-scheme: light dark;
  --background: #FBF7F1; --divider: #E6DDD0; --text: #26201D; --text-muted: #6B6058;
  --primary: #FF8A73; --on-primary: #2A0F0A; --brand: #ED634E; --accent: #C5392B;
  --mincho: "Hiragino Mincho ProN", "Yu Mincho", "Noto Serif JP", "Noto Serif CJK JP", serif;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #161312; --divider: #38322E; --text: #F3EDE6; --text-muted: #B3A89F;
    --primary: #FF8F7A; --brand: #FF8F7A; --accent: #FF8F7A;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 40rem; margin: auto; padding: 0 20px;
  background: var(--background); color: var(--text); overflow-wrap: anywhere; line-break: strict; text-wrap: pretty;
  font: 1rem/1.75 system-ui, "Hiragino Sans", "Noto Sans JP", "Noto Sans CJK JP", sans-serif;
}
a { display: inline-flex; align-items: center; min-width: 44px; min-height: 44px; color: var(--accent); text-underline-offset: 3px; }
a:active { opacity: .6; }
header { display: flex; justify-content: space-between; gap: 16px; padding: 12px 0; font-size: .875rem; }
.brand { gap: 8px; color: var(--text); font: 600 1.125rem var(--mincho); text-decoration: none; }
.brand svg { width: 28px; height: 28px; fill: var(--brand); }
h1 { margin: 24px 0 12px; font: 600 min(1.875rem, 8.5vw)/1.4 var(--mincho); }
h1, h2 { word-break: auto-phrase; }
h1 + p { color: var(--text-muted); }
h2 { font: 600 1.3125rem/1.5 var(--mincho); }
section, footer { margin-top: 32px; padding-top: 24px; border-top: 1px solid var(--divider); }
section > * + * { margin-top: 12px; }
ul, ol { padding-left: 1.4em; }
li + li { margin-top: 8px; }
li::marker { color: var(--text-muted); }
dt { margin-top: 16px; font-weight: 700; }
dd { color: var(--text-muted); }
.button {
  min-height: 50px; padding: 8px 20px; border-radius: 12px;
  background: var(--primary); color: var(--on-primary); font-weight: 600; text-decoration: none;
}
nav { display: flex; flex-wrap: wrap; column-gap: 20px; padding-bottom: 48px; font-size: .8125rem; }
nav a { color: var(--text-muted); }
nav [aria-current] { color: var(--text); font-weight: 600; text-decoration: none; }
`;
