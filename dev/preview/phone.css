:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

@media (max-width: 320px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

body {
  margin: 0;
  -webkit-font-smoothing: antialiased;
}

/* react-native-safe-area-context measures the insets on an element padded with
   env(safe-area-inset-*), which a desktop browser always reports as zero. */
body > div[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

.preview-screen {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: clip;
  background: #fff;
}

.preview-screen * {
  scrollbar-width: none;
}

/* Dark over a light screen and light over a dark one, as on a phone. */
.preview-system-bars > div {
  position: absolute;
  z-index: 10000;
  pointer-events: none;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
}

.preview-clock,
.preview-indicators {
  top: calc(var(--inset-top) / 2 - 7px + var(--inset-bottom) / 12);
  height: 14px;
}

.preview-clock {
  left: 7.5%;
  width: 40px;
  mask: url('./clock.svg');
}

.preview-indicators {
  right: 7%;
  width: 72px;
  mask: url('./online.svg');
}

.preview-indicators[data-online='false'] {
  mask: url('./offline.svg');
}

.preview-home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
}

.preview-notification {
  position: absolute;
  z-index: 10001;
  top: calc(var(--inset-top) + 4px);
  right: 8px;
  left: 8px;
  display: flex;
  border-radius: 20px;
  background: #f2f2f5;
  box-shadow: 0 8px 28px rgb(21 23 31 / 30%);
  color: #15171f;
  font: 14px/19px 'PretendardStd-Regular';
}

.preview-notification button {
  padding: 12px 16px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

.preview-notification button:first-child {
  flex: 1;
}

.preview-notification strong {
  display: block;
  font: 15px/20px 'PretendardStd-SemiBold';
}

.preview-desktop {
  position: fixed;
  inset: 0;
  display: flex;
  justify-content: safe center;
  align-items: center;
  gap: clamp(16px, 4vw, 56px);
  padding: 16px;
  overflow: auto;
  background: #dcdfe8;
}

.preview-phone {
  flex: none;
  box-sizing: content-box;
  width: 390px;
  height: clamp(568px, 100vh - 52px, 844px);
  padding: 10px;
  border-radius: 54px;
  background: #15171f;
  box-shadow: inset 0 0 0 2px #565a6b, 0 24px 60px rgb(21 23 31 / 28%);
}

.preview-phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: 44px;
  background: #fff;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* react-native-web ignores `thumbColor` while a switch is on; a phone does not. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: white !important;
}
