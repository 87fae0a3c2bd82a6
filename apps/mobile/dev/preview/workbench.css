:root {
  color-scheme: light dark;
  font:
    14px system-ui,
    sans-serif;
  background: light-dark(#e9eaec, #0c0c0d);
}
body {
  margin: 0;
}
#root {
  display: flex;
  gap: 32px;
  align-items: flex-start;
  justify-content: safe center;
  padding: 20px;
}
aside {
  display: grid;
  flex: none;
  gap: 16px;
  width: 240px;
}
h1 {
  margin: 0;
  font-size: 18px;
}
fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 0;
  padding: 0;
  border: 0;
}
legend {
  padding: 0 0 8px;
  font-weight: 600;
}
label,
output {
  width: 100%;
}
button,
select {
  padding: 6px 10px;
  font: inherit;
}
iframe {
  flex: none;
  max-width: calc(100vw - 340px);
  max-height: calc(100vh - 60px);
  border: 10px solid #2b2b2e;
  border-radius: 36px;
}
