import type { Page } from '@playwright/test';

/** Everything on screen that a person reads or a screen reader says. */
export const wordsOn = (page: Page) =>
  page.evaluate(() =>
    [...document.body.querySelectorAll('*')]
      .filter(element => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
      .flatMap(element => [
        ...[...element.childNodes].flatMap(node => (node instanceof Text ? node.data : [])),
        ...['aria-label', 'placeholder', 'alt'].flatMap(name => element.getAttribute(name) ?? []),
      ])
      .filter(text => text.trim() !== ''),
  );

/** Texts and controls that reach past the screen's sides, or past their own box with no ellipsis. */
export const overflowOn = (page: Page) =>
  page.evaluate(() =>
    [...document.body.querySelectorAll<HTMLElement>('[dir=auto], [role], input')]
      .filter(
        element =>
          element.checkVisibility() && !element.closest('[aria-hidden=true], .maplibregl-map'),
      )
      .filter(element => {
        const { left, right } = element.getBoundingClientRect();
        const spills =
          element.matches('[dir=auto]:not(input)') &&
          element.scrollWidth > element.clientWidth + 1 &&
          getComputedStyle(element).textOverflow !== 'ellipsis';
        return left < -1 || right > innerWidth + 1 || spills;
      })
      .map(element => element.innerText || element.outerHTML.slice(0, 200)),
  );

/** What a phone does at its 200% text setting. The tab bar and avatars limit their own growth there. */
export const doubleTextOn = (page: Page) =>
  page.evaluate(() => {
    for (const element of document.body.querySelectorAll<HTMLElement>(
      '[dir=auto]:not([data-doubled])',
    )) {
      if (
        element.closest(
          '[role=tablist], [aria-hidden=true], .maplibregl-map, [data-testid=otp-input]',
        )
      )
        continue;
      const { fontSize, lineHeight } = getComputedStyle(element);
      Object.assign(element.style, {
        fontSize: `calc(2 * ${fontSize})`,
        lineHeight: `calc(2 * ${lineHeight})`,
      });
      element.dataset.doubled = '';
    }
  });
