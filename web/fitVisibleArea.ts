/** Safari lays its keyboard over the page. This keeps the app, and every sheet, within what is left. */
export function fitVisibleArea(viewport: VisualViewport): void {
  function fit(): void {
    // Somebody who has zoomed in pans across the whole page.
    const isZoomed = viewport.scale > 1.01;
    const { style } = document.documentElement;
    style.setProperty('--visible-top', `${isZoomed ? 0 : viewport.offsetTop}px`);
    style.setProperty('--visible-height', isZoomed ? '100%' : `${viewport.height}px`);
  }
  viewport.addEventListener('scroll', fit);
  viewport.addEventListener('resize', () => {
    fit();
    if (document.activeElement?.matches('input, textarea'))
      document.activeElement.scrollIntoView({ block: 'nearest' });
  });
}
