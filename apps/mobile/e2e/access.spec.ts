import { expect, test } from './support/fixtures';
import { TOURS } from './support/tour';

/** Runs in the page. Gives a line for each control that a finger or a screen reader would miss. */
function faultyControls() {
  const controls = [...document.querySelectorAll('[tabindex="0"], a, button, input, textarea')];
  return controls.flatMap(control => {
    const { offsetWidth: width, offsetHeight: height } = control;
    if (width === 0 || height === 0 || control.closest('[aria-hidden="true"]')) return [];
    const name = control.ariaLabel ?? control.textContent;
    const faults = [
      !name && 'has no label',
      !control.role && control.tagName === 'DIV' && 'has no role',
      Math.min(width, height) < 44 && `is ${width} by ${height}`,
      control.getBoundingClientRect().right > innerWidth + 1 && 'runs off the screen',
    ];
    return faults.filter(Boolean).map(fault => `${name} ${fault}`);
  });
}

test.use({ viewport: { width: 320, height: 568 }, reducedMotion: 'reduce' });

for (const tour of TOURS) {
  test(`on a small phone, each control has a role, a label and room: ${tour.name}`, ({ page }) =>
    tour(page, screen => expect.poll(() => page.evaluate(faultyControls), screen).toEqual([])));
}
