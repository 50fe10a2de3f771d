@import './fonts.css';
@import './services/camera/camera.css';

html,
body,
#app {
  display: flex;
  flex-direction: column;
  height: 100%;
  margin: 0;
  overflow: clip;
}

/* Fields draw their own focus border, as they do on a phone. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}
