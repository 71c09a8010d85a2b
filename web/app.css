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

/* Not light-dark(), which the build rewrites for older browsers into something that needs more. */
:root {
  --ground: #faf6ee;
  --focus: #875000;
}
@media (prefers-color-scheme: dark) {
  :root {
    --ground: #0e0d10;
    --focus: #ffb020;
  }
}

html,
body {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  background: var(--ground);
  -webkit-font-smoothing: antialiased;
}
#root,
div[aria-modal] {
  position: fixed;
  top: var(--visible-top, 0);
  left: 0;
  display: flex;
  width: 100%;
  height: var(--visible-height, 100%);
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
  outline: 2px solid var(--focus);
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
