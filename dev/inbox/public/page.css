@font-face {
  font-family: Figtree;
  src: url('/regular.ttf');
}
@font-face {
  font-family: Figtree;
  font-weight: 700;
  src: url('/bold.ttf');
}

:root {
  --navy: #14205c;
  --navy-tint: #eceef7;
  --yellow: #ffc933;
  --text-secondary: #4b5563;
  --border: 1px solid #e5e7eb;
  --gutter: max(16px, 50vw - 520px);
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
[hidden] {
  display: none !important;
}
body {
  background: #f9fafb;
  color: #111827;
  font:
    14px/1.45 Figtree,
    sans-serif;
  overflow-wrap: anywhere;
}
h2 {
  font-size: 16px;
}
p,
time {
  color: var(--text-secondary);
}
li {
  list-style: none;
}
a {
  color: var(--navy);
  font-weight: 700;
}

header,
.message-header,
.code-row,
#filters,
#logins li {
  display: flex;
  align-items: center;
  gap: 12px;
}
button,
header a,
.chip {
  flex: none;
  padding: 12px 16px;
  border: 0;
  border-radius: 12px;
  background: var(--navy-tint);
  color: var(--navy);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

header {
  flex-wrap: wrap;
  padding: 20px var(--gutter);
  background: var(--navy);
  color: white;
}
header div {
  flex: 1 1 200px;
}
header h1 {
  font-size: 22px;
}
header p {
  color: #c9cee8;
}
header a {
  background: var(--yellow);
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 24px;
  padding: 24px var(--gutter);
}
section {
  flex: 99 1 400px;
}
aside {
  flex: 1 1 360px;
}
section,
#messages,
#logins,
.card {
  display: grid;
  gap: 12px;
}
.card {
  padding: 16px;
  border: var(--border);
  border-radius: 16px;
  background: white;
}
#empty-state {
  padding: 64px 24px;
  text-align: center;
}

.message-header,
#filters {
  flex-wrap: wrap;
  gap: 8px;
}
.chip {
  border-radius: 999px;
}
.chip input {
  position: absolute;
  opacity: 0;
}
.chip:has(:checked) {
  background: var(--navy);
  color: white;
}
.chip:has(:focus-visible) {
  outline: 2px solid var(--navy);
  outline-offset: 2px;
}

.channel {
  flex: none;
  padding: 3px 10px;
  border-radius: 999px;
  background: #dbeafe;
  color: #1e40af;
  font-size: 12px;
  font-weight: 700;
}
[data-channel='sms'] .channel {
  background: #d1fae5;
  color: #065f46;
}
[data-channel='push'] .channel {
  background: #f3e8ff;
  color: #6b21a8;
}
.recipient,
.code,
#logins div {
  flex: auto;
}
.body {
  white-space: pre-wrap;
}
.code-row {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--navy);
}
.code {
  color: var(--yellow);
  font-size: 28px;
  letter-spacing: 4px;
}
#logins li {
  padding-bottom: 12px;
  border-bottom: var(--border);
}
