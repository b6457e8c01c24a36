/** Returns the texts in `locator` that an ellipsis cuts short. */
export const listCutTexts = (locator) =>
  locator.evaluate((element) =>
    [...element.querySelectorAll('[dir]')]
      .filter((text) => text.scrollWidth > text.clientWidth)
      .map((text) => text.textContent),
  );
