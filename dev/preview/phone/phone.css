@import './systemUi/systemUi.css';

:root {
  --inset-top: 47px;
  --inset-bottom: 34px;

  color-scheme: light dark;
  background: light-dark(#f6f1e8, #1b1815);
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

/* The smallest phones have a short status bar and no home indicator. */
@media (max-width: 340px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  .system-bars .status-bar {
    padding-top: 0;
    font-size: 12px;
  }

  .home-indicator {
    display: none;
  }
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#app {
  display: flex;
  flex-direction: column;
}

#splash {
  position: fixed;
  inset: 0;
  z-index: 9999;
  background: image-set(
      url('../../../ios/Asfound/Images.xcassets/SplashLogo.imageset/light@3x.png')
        3x
    )
    center no-repeat #f6f1e8;

  @media (prefers-color-scheme: dark) {
    background: image-set(
        url('../../../ios/Asfound/Images.xcassets/SplashLogo.imageset/dark@3x.png')
          3x
      )
      center no-repeat #1b1815;
  }
}

/* react-native-safe-area-context measures the padding of this element. */
body > div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

* {
  scrollbar-width: none;
}

:not(input, textarea) {
  -webkit-user-select: none;
  user-select: none;
}

/* A phone draws no focus ring around a text field and no resize handle. */
input:not([type='checkbox']),
textarea {
  outline: none;
  resize: none;
}

img {
  -webkit-user-drag: none;
}
