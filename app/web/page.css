@font-face {
  font-family: Rubik-Regular;
  src: url('../src/assets/fonts/Rubik-Regular.ttf');
  font-display: swap;
}

@font-face {
  font-family: Rubik-Medium;
  src: url('../src/assets/fonts/Rubik-Medium.ttf');
  font-display: swap;
}

@font-face {
  font-family: Rubik-SemiBold;
  src: url('../src/assets/fonts/Rubik-SemiBold.ttf');
  font-display: swap;
}

html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  background: light-dark(#dfe4e7, #101214);
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  max-width: theme('maxWidth.phone');
  margin: 0 auto;
  overflow: hidden;
}

.whole-width #root {
  max-width: none;
}

:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 1px;
}

/* The field around a text box shows its focus instead. */
input:not([type='range'], [type='checkbox']):focus-visible,
textarea:focus-visible {
  outline: none;
}

/* Lets two time fields share a row on a 320 px screen. */
input::-webkit-calendar-picker-indicator {
  margin: 0;
  padding: 0;
}

/* A screen with a part to print gives paper that part alone, larger and in black. */
@media print {
  body:has(#printed) {
    visibility: hidden;
    background: white;
  }

  #root:has(#printed) {
    max-width: none;
  }

  #printed {
    position: fixed;
    inset: 0;
    justify-content: center;
    visibility: visible;
    background: white;
    zoom: 1.6;
  }

  #printed * {
    color: black;
  }
}
