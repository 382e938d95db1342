@font-face {
  font-family: Poppins;
  font-weight: 400;
  src: url('fonts/400Regular/Poppins_400Regular.ttf');
}
@font-face {
  font-family: Poppins;
  font-weight: 600;
  src: url('fonts/600SemiBold/Poppins_600SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --primary: light-dark(#1650c8, #2f66d9);
  --link: light-dark(#1650c8, #9dbcff);
  --tint: light-dark(#e8effd, #1b2c4f);
  --page: light-dark(#f3f6fb, #0b1220);
  --surface: light-dark(#fff, #151f31);
  --border: light-dark(#e1e7f0, #27344b);
  --text: light-dark(#0f1a2b, #e9eff9);
  --muted: light-dark(#55627a, #9aa8bf);
  --on: #15803d;
  --off: light-dark(#6b7587, #4b576b);
  --danger: light-dark(#b3241a, #ff9d94);
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}

body {
  display: flex;
  flex-direction: column;
  height: 100dvh;
  background: var(--page);
  color: var(--text);
  font:
    14px/1.45 Poppins,
    sans-serif;
}

header {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
  padding: 12px 24px;
  background: linear-gradient(110deg, #0b1f44, #143c94);
  color: #fff;
}
header div {
  flex: 1 0 auto;
}
header p {
  color: #c9d7f5;
  font-size: 13px;
}
h1 {
  font-size: 20px;
  font-weight: 600;
}
h2 {
  display: flex;
  justify-content: space-between;
  align-items: baseline;
  font-size: 16px;
  font-weight: 600;
}
h2 small,
.note,
dt {
  color: var(--muted);
  font-size: 12.5px;
  font-weight: 400;
}
h3 {
  margin-top: 6px;
  padding-top: 10px;
  border-top: 1px solid var(--border);
  color: var(--muted);
  font-size: 12.5px;
  font-weight: 600;
}

#errorMessage {
  padding: 10px 24px;
  background: #d02b20;
  color: #fff;
  white-space: pre-line;
}

main {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(320px, 1fr) minmax(0, 700px);
  min-height: 0;
}

.map {
  position: relative;
  margin: 16px 0 16px 16px;
  overflow: hidden;
  border-radius: 16px;
  background: #5c6c40;
}
.map canvas {
  position: absolute;
  width: 100%;
  height: 100%;
  cursor: crosshair;
}
.readout,
.map-buttons,
.map-hint {
  position: absolute;
}
.readout {
  top: 12px;
  left: 12px;
  display: grid;
  min-width: 190px;
  padding: 10px 16px;
  border-radius: 12px;
  background: var(--surface);
  color: var(--muted);
}
.readout strong {
  color: var(--text);
  font-size: 24px;
  font-weight: 600;
}
.map-buttons {
  top: 12px;
  right: 12px;
  display: grid;
  gap: 8px;
}
.map-buttons button {
  width: 44px;
  background: var(--surface);
  color: var(--text);
  font-size: 20px;
}
.map-hint {
  bottom: 12px;
  left: 12px;
  margin-right: 12px;
  padding: 4px 12px;
  border-radius: 8px;
  background: #0b1f44d9;
  color: #fff;
  font-size: 12.5px;
}

.cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(290px, 1fr));
  gap: 16px;
  align-content: start;
  padding: 16px;
  overflow-y: auto;
}
#implementCards {
  display: contents;
}
.card {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.card > .row:last-child {
  margin-top: auto;
}
.stack {
  display: grid;
  gap: 4px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

@media (width < 800px) {
  body {
    height: auto;
  }
  main {
    display: block;
  }
  .map {
    height: 360px;
    margin: 16px 16px 0;
  }
}
