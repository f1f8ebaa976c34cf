html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Overrides the font stack of react-native-web, which falls back to an Arial clone on Linux. */
body,
body * {
  font-family:
    -apple-system, BlinkMacSystemFont, Inter, 'Noto Sans CJK KR', system-ui, sans-serif !important;
  scrollbar-width: none;
}

/* iOS breaks Korean text between words, as the Text component requests. */
body {
  word-break: keep-all;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
body > div[style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

/* The status bar clock and the home indicator, drawn inside those insets. */
body::before,
body::after {
  position: fixed;
  z-index: 10000;
  mix-blend-mode: difference;
  pointer-events: none;
}

body::before {
  content: '9:41' / '';
  top: 16px;
  left: 32px;
  color: #fff;
  font-size: 16px;
  font-weight: 600;
}

body::after {
  content: '';
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #fff;
}

.system-notice {
  position: fixed;
  z-index: 9999;
  right: 16px;
  bottom: 48px;
  left: 16px;
  padding: 16px;
  border-radius: 16px;
  background: #2c2c2e;
  color: #fff;
  font-size: 14px;
  line-height: 20px;
  overflow-wrap: anywhere;
  pointer-events: none;
  white-space: pre-wrap;
}

/* In a desktop window the app keeps a phone's width. */
@media (width >= 600px) {
  html {
    background: #8e8e93;
  }

  body {
    width: 390px;
    margin: 0 auto;
    contain: paint;
  }
}
