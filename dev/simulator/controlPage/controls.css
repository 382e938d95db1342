button,
.button,
select,
input[type='number'] {
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 10px;
  font: inherit;
}
button,
.button {
  position: relative;
  display: grid;
  flex: 1 1 auto;
  place-items: center;
  background: var(--tint);
  color: var(--link);
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
:is(button, .button):hover {
  filter: brightness(0.95);
}
:is(button, .button):active {
  filter: brightness(0.85);
}
.primary {
  background: var(--primary);
  color: #fff;
}
.danger {
  background: light-dark(#fdecea, #3d1d21);
  color: var(--danger);
}
.button input {
  position: absolute;
  width: 1px;
  opacity: 0;
}
:focus-visible,
.button:has(:focus-visible) {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}

select,
input[type='number'] {
  border: 1px solid var(--border);
  background: var(--surface);
  color: inherit;
}
select {
  width: 170px;
}
input[type='number'] {
  width: 76px;
  margin-left: auto;
}

.switch,
.field {
  display: flex;
  gap: 12px;
  justify-content: space-between;
  align-items: center;
  min-height: 44px;
}
[role='switch'] {
  flex: none;
  width: 44px;
  height: 26px;
  border-radius: 13px;
  appearance: none;
  background: radial-gradient(circle, #fff 9.5px, transparent 10.5px) left / 26px no-repeat
    var(--off);
  cursor: pointer;
  transition: background-position 0.12s;
}
[role='switch']:checked {
  background-color: var(--primary);
  background-position: right;
}

.slider {
  display: grid;
  grid-template-columns: 1fr auto;
  padding-top: 4px;
}
.slider output {
  font-weight: 600;
}
.slider input {
  order: 1;
  grid-column: span 2;
  height: 26px;
  accent-color: var(--primary);
}

.pill {
  padding: 3px 12px;
  border-radius: 12px;
  background: var(--tint);
  color: var(--link);
  font-size: 12.5px;
  font-weight: 600;
}
.pill[data-tone='success'] {
  background: light-dark(#e3f5ea, #14321f);
  color: light-dark(#116632, #7ddc9f);
}
.pill[data-tone='warning'] {
  background: light-dark(#fff3dc, #3a2c0e);
  color: light-dark(#7d4e00, #ffcf70);
}

.sections {
  display: flex;
  gap: 2px;
  margin-top: 4px;
}
.sections:empty {
  display: none;
}
.sections span {
  flex: 1;
  height: 18px;
  border: 1px solid var(--off);
  border-radius: 4px;
}
.sections .on {
  border-color: var(--on);
  background: var(--on);
}

.figures {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  margin-bottom: 8px;
}
dd {
  font-size: 15px;
  font-weight: 600;
}
