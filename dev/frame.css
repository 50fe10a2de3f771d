@import './fonts.css';

:root {
  color-scheme: light dark;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100dvh;
  margin: 0;
  background: light-dark(#d5dce6, #05080d);
  color: light-dark(#14213a, #f1f5fa);
  font: 14px/20px Roboto-Regular;
}

.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100dvh - 48px);
  overflow: clip;
  border: 10px solid #0b1220;
  border-radius: 52px;
  box-shadow:
    0 0 0 2px #3a465c,
    0 24px 60px #0f2a5c55;
}

/* The camera cut-out. */
.phone::before {
  content: '';
  position: absolute;
  top: 10px;
  left: calc(50% - 52px);
  width: 104px;
  height: 26px;
  border-radius: 13px;
  background: #05080d;
}

iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

#panel {
  display: grid;
  gap: 12px;
  width: 360px;
  max-height: calc(100dvh - 32px);
  overflow-y: auto;
}
#panel h1 {
  margin: 0;
  font: 22px/28px Roboto-Bold;
}
#panel h2 {
  flex-basis: 100%;
  margin: 0;
  color: light-dark(#586780, #9baac0);
  font: 12px/16px Roboto-Bold;
  letter-spacing: 0.5px;
  text-transform: uppercase;
}
#panel p {
  flex-basis: 100%;
  margin: 0;
}
#panel section {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 16px;
  border-radius: 16px;
  background: light-dark(#fff, #151e2c);
}
#panel :is(select, label, label input) {
  box-sizing: border-box;
  width: 100%;
}
#panel :is(button, input, select) {
  padding: 8px 12px;
  border: 0;
  border-radius: 12px;
  background: light-dark(#e8edf4, #202b3d);
  color: inherit;
  font: 14px/20px Roboto-Medium;
  cursor: pointer;
}
#panel input {
  background: none;
  box-shadow: inset 0 0 0 1px light-dark(#8593a8, #6b7c96);
  font-family: Roboto-Regular;
  cursor: text;
}
#panel button::first-letter {
  text-transform: uppercase;
}
#panel button[aria-pressed='true'] {
  background: #1557e5;
  color: #fff;
}
#panel button:disabled {
  opacity: 0.5;
  cursor: default;
}

@media (max-width: 840px) {
  .phone {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
    box-shadow: none;
  }
  .phone::before,
  #panel {
    display: none;
  }
}
