.preview {
  display: flex;
  flex: 1;
  min-width: 0;
  gap: 32px;
  justify-content: center;
  align-items: center;
  padding: 16px;
  background: #dde2ec;
  color: #14203a;
  font:
    13px/1.4 system-ui,
    sans-serif;
}
.preview .device {
  width: 390px;
  height: 844px;
  max-height: calc(100% - 16px);
  overflow: hidden;
  border: 8px solid #0a0f1c;
  border-radius: 46px;
  background: #0a0f1c;
  box-shadow: 0 16px 48px #14203a40;
}
.preview .device.small {
  width: 320px;
  height: 568px;
  border-radius: 24px;
}
.preview .device.tablet {
  width: 1180px;
  height: 820px;
  border-radius: 28px;
}
.preview iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}
.preview aside {
  box-sizing: border-box;
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 16px;
  width: 360px;
  max-width: 100%;
  max-height: 100%;
  overflow-y: auto;
  padding: 20px;
  border-radius: 16px;
  background: #fff;
}
.preview header,
.preview fieldset {
  display: grid;
  gap: 6px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
.preview h1 {
  margin: 0;
  font-size: 17px;
}
.preview legend {
  padding: 0 0 6px;
  font-weight: 600;
}
.preview p {
  margin: 0;
  color: #566176;
  font-size: 12px;
  overflow-wrap: anywhere;
}
.preview p[role='alert'] {
  color: #c8231c;
}
.preview :is(button, a) {
  padding: 6px 8px;
  border: 0;
  border-radius: 7px;
  background: #ebeff6;
  color: inherit;
  font: inherit;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.preview :is(button, a):hover {
  background: #d9e0ec;
}
.preview :is(button[aria-pressed='true'], a[aria-current='true']) {
  background: #2456e6;
  color: #fff;
}
.preview fieldset:disabled .row {
  opacity: 0.45;
  pointer-events: none;
}
.preview .row {
  display: flex;
  align-items: center;
  gap: 8px;
}
.preview .row > span {
  flex: 0 0 84px;
  font-variant-numeric: tabular-nums;
}
.preview .row > :is(div, input, p),
.preview :is(nav, .segments) > * {
  flex: 1;
}
.preview :is(nav, .segments) {
  display: flex;
  gap: 3px;
  white-space: nowrap;
}
.preview input {
  min-width: 0;
  accent-color: #2456e6;
}
.preview .roles {
  display: grid;
  grid-template-columns: repeat(5, 1fr);
  gap: 3px;
  font-weight: 600;
}
.preview .toggle {
  display: none;
}

/* In a narrow window the app fills the page and the panel opens over it. */
@media (max-width: 820px) {
  .preview {
    padding: 0;
  }
  .preview .device:is(.phone, .small, .tablet) {
    width: 100%;
    height: 100%;
    max-height: none;
    border: 0;
    border-radius: 0;
  }
  .preview .toggle {
    position: fixed;
    top: 0;
    z-index: 1;
    display: block;
    padding: 1px 16px;
    border-radius: 0 0 8px 8px;
  }
  .preview aside {
    position: fixed;
    top: 28px;
    max-height: calc(100% - 56px);
    box-shadow: 0 16px 48px #14203a80;
  }
  .preview .toggle[aria-expanded='false'] + aside {
    display: none;
  }
}
