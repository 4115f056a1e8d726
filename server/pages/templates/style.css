/* The app's look (LOOK.md). A test holds these colours to those of src/theme. */
:root {
  color-scheme: light dark;
  --primary: #1f6f66;
  --primarySoft: #e1f0ec;
  --danger: #a82a22;
  --onFill: #ffffff;
  --ground: #faf8f4;
  --surface: #ffffff;
  --divider: #e4dfd5;
  --outline: #848c89;
  --text: #1e2827;
  --textSecondary: #56615f;
}
@media (prefers-color-scheme: dark) {
  :root {
    --primary: #7fd1c3;
    --primarySoft: #1e3b37;
    --danger: #ffa59b;
    --onFill: #0d211e;
    --ground: #121817;
    --surface: #1d2524;
    --divider: #303a38;
    --outline: #7d8986;
    --text: #f1efe9;
    --textSecondary: #b4bebb;
  }
}
@font-face {
  font-family: Figtree;
  font-display: swap;
  src: url(fonts/Figtree-Regular.ttf);
}
@font-face {
  font-family: Figtree;
  font-display: swap;
  font-weight: 600;
  src: url(fonts/Figtree-SemiBold.ttf);
}

* {
  box-sizing: border-box;
}
body {
  display: flex;
  flex-direction: column;
  max-width: 40rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 0 20px;
  background: var(--ground);
  color: var(--text);
  font:
    1.125rem/1.5 Figtree,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header,
h1,
h2,
strong,
label,
button,
.quiet {
  font-weight: 600;
}
header {
  padding: 20px 0;
  color: var(--primary);
  font-size: 1.375rem;
}
main {
  flex: 1;
  padding-bottom: 32px;
}
h1 {
  margin: 12px 0;
  font-size: 2rem;
  line-height: 1.2;
}
h2 {
  margin: 32px 0 8px;
  font-size: 1.375rem;
  line-height: 1.3;
}
p {
  margin: 0;
}
a {
  color: var(--primary);
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 20px;
  padding: 12px 0;
  border-top: 1px solid var(--divider);
  font-size: 1rem;
}
nav a {
  padding: 12px 0;
}

.card,
.notice {
  margin-top: 20px;
  padding: 16px;
  border-radius: 16px;
}
.notice {
  background: var(--primarySoft);
}
.card {
  display: grid;
  gap: 8px;
  border: 1px solid var(--divider);
  background: var(--surface);
}
.card p {
  margin-bottom: 8px;
  color: var(--textSecondary);
  font-size: 1rem;
}
.card .error {
  color: var(--danger);
}
input {
  width: 100%;
  padding: 12px 16px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: none;
  color: inherit;
  font: inherit;
}
input:focus-visible {
  outline-offset: -1px;
}
input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
button {
  padding: 14px 20px;
  border: 0;
  border-radius: 32px;
  background: var(--primary);
  color: var(--onFill);
  font-family: inherit;
  font-size: inherit;
  line-height: inherit;
  cursor: pointer;
}
button:active {
  opacity: 0.8;
}
.danger {
  background: var(--danger);
}
.quiet {
  padding: 11px;
  background: none;
  color: var(--primary);
  text-align: center;
  text-decoration: none;
}
