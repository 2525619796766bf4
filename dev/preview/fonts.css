@font-face {
  font-family: 'PretendardStd-Regular';
  src: url('../../src/assets/fonts/PretendardStd-Regular.ttf');
}

@font-face {
  font-family: 'PretendardStd-SemiBold';
  src: url('../../src/assets/fonts/PretendardStd-SemiBold.ttf');
}

@font-face {
  font-family: 'PretendardStd-Bold';
  src: url('../../src/assets/fonts/PretendardStd-Bold.ttf');
}

@font-face {
  font-family: 'PretendardStd-ExtraBold';
  src: url('../../src/assets/fonts/PretendardStd-ExtraBold.ttf');
}
