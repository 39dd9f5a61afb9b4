:root {
  color-scheme: light dark;
  --page: light-dark(#f2efe9, #1c1c2e);
  --surface: light-dark(#ffffff, #252538);
  --text: light-dark(#1c1c1e, #f2f2f7);
  --secondary: light-dark(#636368, #a0a0b8);
  --accent: light-dark(#0059cc, #5aa9ff);
  --border: light-dark(rgb(60 60 67 / 15%), rgb(120 120 140 / 24%));
}

body {
  max-width: 1200px;
  margin: 0 auto;
  padding: 24px 16px;
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 system-ui,
    sans-serif;
}

h1,
h2,
ul {
  margin: 0;
  padding: 0;
}

h2 {
  font-size: 18px;
}

p {
  margin: 4px 0 12px;
}

p,
small {
  display: block;
  color: var(--secondary);
}

section {
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
}

header,
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
  padding: 8px 0;
}

:is(header, li) > :first-child {
  flex: 1 1 120px;
}

li {
  border-top: 1px solid var(--border);
}

button,
select,
::file-selector-button {
  padding: 7px 12px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--surface);
  color: var(--accent);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

button:hover {
  border-color: var(--accent);
}

button[aria-pressed='true'] {
  background: #0a6ce8;
  color: #ffffff;
}

input,
select {
  max-width: 100%;
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, var(--column-width, 300px)), 1fr));
  gap: 16px;
}

.wide {
  --column-width: 440px;
  grid-column: 1 / -1;
  align-items: start;
}

#lines {
  row-gap: 0;
  margin-top: 8px;
}

h3 {
  margin: 8px 0;
  font-size: 15px;
  padding-left: 10px;
  border-left: 6px solid;
}

#error:not(:empty) {
  position: sticky;
  top: 8px;
  max-height: 120px;
  overflow: auto;
  padding: 12px 16px;
  border-radius: 10px;
  background: #c5221f;
  color: #ffffff;
  white-space: pre-line;
}

[hidden] {
  display: none;
}
