import type {Page} from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  memoizedProps?: {allowFontScaling?: boolean; maxFontSizeMultiplier?: number};
}

/** Grows the text alone, as a phone's setting does. Returns the undo. */
export async function enlargeText(
  page: Page,
  scale: number,
): Promise<() => Promise<void>> {
  const undo = await page.evaluateHandle(wanted => {
    // react-native-web drops a text's own limits, so they are read from React.
    const scaleOf = (element: Element): number => {
      let fiber: Fiber | null | undefined = Object.entries(element).find(
        ([key]) => key.startsWith('__reactFiber$'),
      )?.[1];
      for (; fiber; fiber = fiber.return) {
        const props = fiber.memoizedProps;
        if (props?.allowFontScaling === false) return 1;
        if (props?.maxFontSizeMultiplier) {
          return Math.min(wanted, props.maxFontSizeMultiplier);
        }
      }
      return wanted;
    };
    const texts = [
      ...document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea'),
    ].map(element => {
      const {fontSize, lineHeight} = getComputedStyle(element);
      return {element, fontSize, lineHeight, css: element.style.cssText};
    });
    for (const {element, fontSize, lineHeight} of texts) {
      const factor = scaleOf(element);
      element.style.fontSize = `calc(${fontSize} * ${factor})`;
      if (lineHeight === 'normal') continue;
      element.style.lineHeight = `calc(${lineHeight} * ${factor})`;
    }
    return () => {
      for (const {element, css} of texts) element.style.cssText = css;
    };
  }, scale);
  return () => undo.evaluate(run => run());
}
