@font-face {
  font-family: Inter-Regular;
  src: url('/assets/src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  font-weight: 500;
  src: url('/assets/src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  font-weight: 600;
  src: url('/assets/src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  font-weight: 700;
  src: url('/assets/src/assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
  color-scheme: light dark;
  --text: light-dark(#111111, #ffffff);
  --secondary-text: light-dark(#595959, #a6a3ad);
  --card: light-dark(#ffffff, #17161a);
  --border: light-dark(#d9d6df, #3b3942);
  --brand: light-dark(#5921f2, #b49cff);
}
html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
  flex-direction: column;
}
#build-status {
  margin: auto;
  padding: 24px;
  white-space: pre-wrap;
}

/* The page that runs the app */

.app,
.app body {
  overflow: hidden;
}
/*
 * Inter has no Hangul. A phone gives the fallback font the weight of the font
 * file, but a browser gives it the weight of the element.
 */
.app [style*='Inter-Regular'] {
  font-weight: 400;
}
.app [style*='Inter-Medium'] {
  font-weight: 500;
}
.app [style*='Inter-SemiBold'] {
  font-weight: 600;
}
.app [style*='Inter-Bold'] {
  font-weight: 700;
}
.app * {
  scrollbar-width: none;
  /* Korean wraps between words, as it does on iOS. */
  word-break: keep-all;
}
.app :is(input, textarea):focus {
  outline: none;
}
.system-bars {
  --inset-top: 47px;
  --inset-bottom: 34px;
}
.system-bars.android {
  --inset-top: 36px;
  --inset-bottom: 24px;
}
@media (max-height: 700px) {
  .system-bars,
  .system-bars.android {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
  .system-bars body::after {
    display: none;
  }
}
/* A page cannot set env(), so this pads the element that measures it. */
.system-bars [style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}
.system-bars body::before,
.system-bars body::after {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
}
.system-bars body::before {
  content: attr(data-time);
  top: 0;
  left: 32px;
  color: var(--text);
  font: 14px / var(--inset-top) Inter-SemiBold;
}
.system-bars body::after {
  content: '';
  bottom: 8px;
  left: calc(50% - 60px);
  width: 120px;
  height: 4px;
  border-radius: 2px;
  background: var(--text);
}

/* The page with the phone frame and the panel */

.shell {
  display: flex;
  flex: 1;
  gap: 40px;
  align-items: center;
  justify-content: center;
  min-height: 0;
  padding: 16px;
  background: light-dark(#e9e6f0, #0d0c10);
  color: var(--text);
  font: 13px/1.4 Inter-Regular;
}
.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, calc(100vh - 52px));
  overflow: hidden;
  border: 10px solid light-dark(#17161a, #3b3942);
  border-radius: 52px;
  box-shadow: 0 24px 60px #1e0a5c33;
}
.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
.lock-screen {
  position: absolute;
  inset: 0;
  padding: 120px 16px;
  background: #1e0a5c;
  color: #ffffff;
  text-align: center;
}
.lock-screen h2 {
  font: 32px Inter-SemiBold;
}
.notification,
.panel {
  display: grid;
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
  color: var(--text);
  text-align: left;
}
.notification {
  gap: 6px;
  justify-items: start;
}
.panel {
  gap: 10px;
  box-sizing: border-box;
  width: 320px;
  max-height: 100%;
  overflow-y: auto;
}
.panel h1 {
  margin: 0;
  font: 18px Inter-Bold;
}
.panel h2 {
  margin: 8px 0 0;
  color: var(--secondary-text);
  font: 12px Inter-SemiBold;
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.panel select {
  width: 184px;
}
.actions {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
.shell :is(button, select) {
  min-height: 32px;
  padding: 0 10px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--card);
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.shell :is(button, select):hover {
  border-color: var(--brand);
}
.panel output {
  min-height: 1.4em;
  color: var(--secondary-text);
}
@media (max-width: 799px) {
  .shell {
    padding: 0;
  }
  .phone {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }
  .panel {
    display: none;
  }
}
