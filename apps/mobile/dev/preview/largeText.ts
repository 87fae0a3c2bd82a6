import { typeScale } from '../../src/theme/tokens';

const sheet = document.createElement('style');

function doubled({ selectorText, style }: CSSStyleRule): string[] {
  return ['font-size', 'line-height']
    .filter(property => style.length === 1 && style.getPropertyValue(property).endsWith('px'))
    .map(property => {
      const size = `calc(2 * ${style.getPropertyValue(property)})`;
      return `${selectorText}:not([role="tablist"] *) { ${property}: ${size}; }`;
    });
}

/** A browser has no system text size, so a style sheet doubles each size that the app has set. */
export function setLargeText(large: boolean): void {
  sheet.remove();
  if (!large) return;
  sheet.textContent = [...document.styleSheets]
    .flatMap(({ cssRules }) => [...cssRules])
    .filter(rule => rule instanceof CSSStyleRule)
    .flatMap(doubled)
    .concat(`input, textarea { font-size: ${2 * typeScale.prose.fontSize}px !important; }`)
    .join('');
  document.head.append(sheet);
}
