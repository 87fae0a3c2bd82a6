import { typeScale } from '../../src/theme/tokens';

/** A browser has no system text size, so a style sheet doubles each size of the type scale. */
const doubled = Object.values(typeScale).map(
  ({ fontSize, lineHeight }) => `
    [style*="font-size: ${fontSize}px"]:not([role="tablist"] *) { font-size: ${2 * fontSize}px !important; }
    [style*="line-height: ${lineHeight}px"]:not([role="tablist"] *) { line-height: ${2 * lineHeight}px !important; }`,
);

const sheet = Object.assign(document.createElement('style'), { textContent: doubled.join('') });

export function setLargeText(large: boolean): void {
  if (large) document.head.append(sheet);
  else sheet.remove();
}
