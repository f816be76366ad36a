@font-face {
  font-family: AnekLatin-Regular;
  src: url('../../src/assets/fonts/AnekLatin-Regular.ttf');
}

@font-face {
  font-family: AnekLatin-Medium;
  src: url('../../src/assets/fonts/AnekLatin-Medium.ttf');
}

@font-face {
  font-family: AnekLatin-SemiBold;
  src: url('../../src/assets/fonts/AnekLatin-SemiBold.ttf');
}

@font-face {
  font-family: AnekLatin-Bold;
  src: url('../../src/assets/fonts/AnekLatin-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
