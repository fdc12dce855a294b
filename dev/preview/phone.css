@font-face { font-family: Roboto-Regular; src: url('../../assets/fonts/Roboto-Regular.ttf'); }
@font-face { font-family: Roboto-Medium; src: url('../../assets/fonts/Roboto-Medium.ttf'); }
@font-face { font-family: RobotoSlab-Bold; src: url('../../assets/fonts/RobotoSlab-Bold.ttf'); }
@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html, body, #root { height: 100%; margin: 0; }
body { overflow: hidden; }
#root { display: flex; }
* { scrollbar-width: none; }
input, textarea { outline: none; }

/* react-native-safe-area-context reads the insets from this element: give it a status bar and a home bar. */
body > div[style*='safe-area-inset'] { padding: 44px 0 20px !important; }
