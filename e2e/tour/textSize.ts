import type {Page} from '@playwright/test';

interface Fiber {
  child: Fiber | null;
  sibling: Fiber | null;
  stateNode: unknown;
  memoizedProps?: {allowFontScaling?: boolean; maxFontSizeMultiplier?: number};
}

/** Grows the text alone, as a phone's setting does. Returns the undo. */
export async function enlargeText(
  page: Page,
  scale: number,
): Promise<() => Promise<void>> {
  const undo = await page.evaluateHandle(wanted => {
    // react-native-web drops a text's own limits, so they are read from React.
    // An element's own fiber may be one render old, so the walk starts at the root.
    const scales = new Map<unknown, number>();
    const walk = (first: Fiber | null, inherited: number): void => {
      for (let fiber = first; fiber; fiber = fiber.sibling) {
        const props = fiber.memoizedProps;
        const own =
          props?.allowFontScaling === false ? 1 : props?.maxFontSizeMultiplier;
        const limit = own ? Math.min(wanted, own) : inherited;
        scales.set(fiber.stateNode, limit);
        walk(fiber.child, limit);
      }
    };
    const container = Object.entries(
      document.getElementById('root') ?? {},
    ).find(([key]) => key.startsWith('__reactContainer$'))?.[1];
    walk(container?.stateNode.current ?? null, wanted);
    const texts = [
      ...document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea'),
    ].map(element => {
      const {fontSize, lineHeight} = getComputedStyle(element);
      return {element, fontSize, lineHeight, css: element.style.cssText};
    });
    for (const {element, fontSize, lineHeight} of texts) {
      const factor = scales.get(element) ?? wanted;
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
