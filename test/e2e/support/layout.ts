/** Doubles all text, as a phone's largest setting does. Icons and tab labels keep their size there too. */
export const doubleText = (page) =>
  page.evaluate(() => {
    const sheet = document.getElementById('react-native-stylesheet');
    if (sheet.dataset.doubled) return;
    sheet.dataset.doubled = 'yes';
    for (const { style } of sheet.sheet.cssRules) {
      for (const name of ['fontSize', 'lineHeight']) {
        if (style?.[name].endsWith('px')) style[name] = `${2 * parseFloat(style[name])}px`;
      }
    }
  });

/** Text that is cut off or runs out of its box, and controls too small for a gloved thumb. */
export const layoutFaults = (page) =>
  page.evaluate(() => {
    const faults = [];
    const shown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true], .dev, svg');

    const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      if (!node.data.trim() || !shown(node.parentElement)) continue;
      const own = node.parentElement;
      if (own.scrollWidth > own.clientWidth + 1) faults.push(`overflows: ${node.data}`);
      const text = own.getBoundingClientRect();
      let scrolls = false;
      for (let box = own.parentElement; box; box = box.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(box);
        const { left, right, top, bottom } = box.getBoundingClientRect();
        scrolls ||= overflowY === 'auto' || overflowY === 'scroll';
        const cutAside = overflowX !== 'visible' && (text.left < left - 1 || text.right > right + 1);
        const cutBelow =
          !scrolls && overflowY === 'hidden' && (text.top < top - 1 || text.bottom > bottom + 1);
        if (cutAside || cutBelow) faults.push(`clipped: ${node.data}`);
      }
    }

    const controls = 'button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=tab]';
    for (const control of [...document.querySelectorAll(controls)].filter(shown)) {
      const { width, height } = control.getBoundingClientRect();
      if (Math.min(width, height) < 47.5) faults.push(`small: ${control.ariaLabel ?? control.textContent}`);
    }
    return [...new Set(faults)];
  });
