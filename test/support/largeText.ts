import type { Page } from "@playwright/test";

/** Doubles the app's text, as a phone's largest setting does. Icons, tab labels and map markers have their own caps. */
export async function enlargeText(page: Page) {
  await page.evaluate(() => {
    const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]) as CSSStyleRule[];
    const doubled = rules.flatMap(({ selectorText, style }) =>
      ["font-size", "line-height"].flatMap((property) => {
        const size = selectorText?.startsWith(".r-") && style.getPropertyValue(property);
        const scope = `main ${selectorText}:not([role=tab] *, .leaflet-container *)`;
        return size ? `${scope} { ${property}: calc(2 * ${size}) }` : [];
      }),
    );
    document.head.append(Object.assign(document.createElement("style"), { textContent: doubled.join("\n") }));
  });
}

/** Returns each text that extends past a side of the viewport, outside the map and horizontal scroll views. */
export function findClippedText(page: Page) {
  return page.locator("main [dir=auto]:not(.leaflet-container *)").evaluateAll((elements) => {
    const scrollsHorizontally = (element: Element | null) =>
      element !== null &&
      (getComputedStyle(element).overflowX === "auto" || scrollsHorizontally(element.parentElement));
    const isClipped = (element: Element) => {
      const { left, right } = element.getBoundingClientRect();
      return (left < 0 || right > innerWidth) && !scrollsHorizontally(element);
    };
    return elements.filter(isClipped).map((element) => element.textContent);
  });
}
