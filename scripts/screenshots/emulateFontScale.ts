interface Fiber {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Runs in the page and enlarges text as a phone's font scale does. react-native-web drops
 * `maxFontSizeMultiplier` before the DOM, so the limit is read from the element's React props.
 */
export function emulateFontScale(fontScale: number): void {
  new MutationObserver(() => {
    const selector = ':is([dir=auto], [dir=auto] span, input):not([data-scaled])';
    const measurements = Array.from(document.querySelectorAll<HTMLElement>(selector), (element) => {
      const hostFiber: Fiber = Object.entries(element).find(([key]) =>
        key.includes('reactFiber'),
      )![1];
      let scale = fontScale;
      for (
        let fiber = hostFiber.return;
        fiber && !(fiber.stateNode instanceof Element);
        fiber = fiber.return
      ) {
        const { allowFontScaling = true, maxFontSizeMultiplier = scale } =
          fiber.memoizedProps ?? {};
        scale = Math.min(scale, allowFontScaling ? maxFontSizeMultiplier : 1);
      }
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, scale, fontSize, lineHeight };
    });
    for (const { element, scale, fontSize, lineHeight } of measurements) {
      element.dataset.scaled = '';
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }).observe(document, { childList: true, subtree: true });
}
