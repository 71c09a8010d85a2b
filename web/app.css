@font-face {
  font-family: 'PublicSans-Regular';
  src: url('fonts/PublicSans-Regular.woff2');
  font-display: swap;
}
@font-face {
  font-family: 'PublicSans-SemiBold';
  src: url('fonts/PublicSans-SemiBold.woff2');
  font-display: swap;
}
@font-face {
  font-family: 'PublicSans-ExtraBold';
  src: url('fonts/PublicSans-ExtraBold.woff2');
  font-display: swap;
}
@font-face {
  font-family: 'VT323-Regular';
  src: url('fonts/VT323-Regular.woff2');
  font-display: swap;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  background: light-dark(#faf6ee, #0e0d10);
  -webkit-font-smoothing: antialiased;
}
#root {
  display: flex;
}
#announcer {
  position: fixed;
  top: 0;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
:focus-visible {
  outline: 2px solid light-dark(#875000, #ffb020);
  outline-offset: -2px;
}

/* The navigator hides a covered screen with display: none. A list in it would then measure zero,
   mount every row and lose its place. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A covered tab and an ended session's screens stay in the page, and must not take the focus. */
[data-testid='locked'],
[aria-hidden='true'] [data-testid='screen'] {
  visibility: hidden;
}

/* Rows that are dragged get layers of their own, so that moving one repaints nothing. */
[data-testid='ranks'] [role='listitem'],
[data-testid='rank'] {
  will-change: transform;
}
