@font-face {
  font-family: Roboto-Regular;
  src: url('../assets/fonts/Roboto-Regular.ttf');
}
@font-face {
  font-family: Roboto-Medium;
  src: url('../assets/fonts/Roboto-Medium.ttf');
}
@font-face {
  font-family: Roboto-Bold;
  font-weight: 700;
  src: url('../assets/fonts/Roboto-Bold.ttf');
}
@font-face {
  font-family: Roboto-Black;
  font-weight: 900;
  src: url('../assets/fonts/Roboto-Black.ttf');
}
