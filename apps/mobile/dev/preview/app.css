@font-face {
  font-family: PretendardJP-Regular;
  src: url('../../assets/fonts/PretendardJP-Regular.otf');
}
@font-face {
  font-family: PretendardJP-SemiBold;
  src: url('../../assets/fonts/PretendardJP-SemiBold.otf');
}
@font-face {
  font-family: PretendardJP-Bold;
  src: url('../../assets/fonts/PretendardJP-Bold.otf');
}

#root {
  display: flex;
  height: 100dvh;
  overflow: hidden;
  user-select: none;
}

/* A phone draws no ring around a field. */
input:focus,
textarea:focus {
  outline: none;
}
