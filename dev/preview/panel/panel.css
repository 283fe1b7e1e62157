@import './controls.css';

:root {
  --background: #ede5d3;
  --surface: #fffcf5;
  --border: #d9ceb6;
  --text: #14292e;
  --text-secondary: #51615f;
  --primary: #0f3f4a;
  --bezel: #101719;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    14px/20px Figtree-Regular,
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 24px 40px;
  padding: 16px 24px;
}

.phone {
  position: relative;
  padding: 11px;
  border-radius: 58px;
  background: var(--bezel);
  box-shadow:
    inset 0 0 0 2px #4b5a5d,
    0 24px 48px -12px #14292e66;
}

.phone iframe {
  display: block;
  width: 390px;
  height: 844px;
  border: 0;
  border-radius: 47px;
}

/* The notch and the home indicator. */
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  pointer-events: none;
}

.phone::before {
  top: 10px;
  width: 160px;
  height: 33px;
  border-radius: 0 0 20px 20px;
  background: var(--bezel);
}

.phone::after {
  bottom: 19px;
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #7d8886;
}

aside {
  flex: 1 1 380px;
  max-width: 820px;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin: 16px 0;
}

h1 {
  margin: 0 auto 0 0;
  font:
    28px/34px Fraunces-SemiBold,
    serif;
}

h2 {
  margin: 0 0 6px;
  font:
    17px/24px Fraunces-SemiBold,
    serif;
}

b {
  font-family: Figtree-Bold, sans-serif;
  font-weight: normal;
}

.notice {
  margin: 0 0 12px;
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--primary);
  color: var(--surface);
}

.notice b {
  color: #edbe5e;
}

.notice.error {
  background: #b3321f;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(360px, 1fr));
  column-gap: 12px;
}

section {
  margin-bottom: 12px;
  padding: 14px 16px 10px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}

.log {
  margin: 0;
  padding: 0;
  list-style: none;
  color: var(--text-secondary);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.log:empty::before {
  content: 'Nothing since the last launch.';
}

.log li {
  padding: 8px 0;
  border-top: 1px solid var(--border);
}

.log b {
  display: block;
  color: var(--text);
}
