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
