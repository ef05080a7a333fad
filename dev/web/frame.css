#root {
  flex-direction: column;
}

@media (min-width: 1100px) {
  body {
    display: grid;
    place-items: center;
  }
  #root {
    width: 390px;
    height: min(868px, 100vh - 40px);
    overflow: hidden;
    border: 8px solid #141414;
    border-radius: 32px;
  }
}

.dev {
  position: relative;
  z-index: 1;
  font:
    14px system-ui,
    sans-serif;
  color: #262626;
}
.dev button {
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.dev .dev-banner {
  display: block;
  width: 100%;
  height: 24px;
  border: 0;
  background: #ffe58f;
  color: #613400;
  font-size: 12px;
}
.dev-banner::after {
  content: ' ▾' / '';
}
.dev-lan .dev-banner {
  background: #cf1322;
  color: #fff;
}
.dev-panel {
  position: absolute;
  inset: 24px 0 auto;
  padding: 12px 16px;
  background: #fffbe6;
  box-shadow: 0 6px 16px rgb(0 0 0 / 25%);
}
.dev-panel fieldset {
  margin: 0 0 12px;
  padding: 0;
  border: 0;
}
.dev-panel legend {
  padding: 0;
  font-size: 12px;
  font-weight: 600;
}
.dev-panel label {
  display: flex;
  gap: 8px;
  align-items: center;
  min-height: 32px;
}
.dev-panel button {
  margin: 0 8px 8px 0;
  padding: 8px 12px;
}

/*
 * The web navigator sets `display: none` on covered screens. FlashList then measures every row as 0 px high and
 * renders all of them. This rule hides those screens but keeps their layout, as a phone does.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
