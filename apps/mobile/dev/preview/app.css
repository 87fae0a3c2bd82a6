@tailwind utilities;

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

body {
  margin: 0;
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

/* A phone keeps a covered screen's layout. With none, a long list would draw all of its rows. */
#root [style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
