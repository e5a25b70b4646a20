/**
 * Runs in the page. Names each control that lacks a role, a name or 44 points, and each text that
 * is cut, sticks out, lies on another or breaks inside a word no wider than `widestWholeWord`.
 */
export function layoutFaults(widestWholeWord) {
  const CONTROL =
    'a, input, textarea, [role=button], [role=radio], [role=switch], [role=tab], [role=slider]';
  const SLACK = 1.5;
  const LEAST_VIEW = 96;
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const faults = new Set();
  const nameOf = (element) => element.getAttribute('aria-label') || element.textContent;
  const report = (fault, text) => faults.add(`${fault}: ${text.trim().slice(0, 60)}`);
  const scrolls = (overflow) => overflow === 'auto' || overflow === 'scroll';

  /** Reports a box that leaves an ancestor's. Gives the scroller or layer that it moves with. */
  function checkInside({ left, right, top, bottom }, element, name, isControl) {
    let [freeX, freeY, layer] = [false, false, undefined];
    for (let parent = element; parent !== root.parentElement; parent = parent.parentElement) {
      const { overflowX, overflowY, position } = getComputedStyle(parent);
      const box = parent.getBoundingClientRect();
      if (scrolls(overflowY) && parent.scrollHeight > box.height + 1 && box.height < LEAST_VIEW) {
        report('no room to scroll', parent.textContent);
      }
      freeX ||= scrolls(overflowX);
      freeY ||= scrolls(overflowY);
      if (scrolls(overflowY) || position === 'absolute') layer ??= parent;
      // A target may reach into a margin, as long as nothing cuts it off.
      if ((!box.width && !box.height) || (isControl && overflowX === 'visible')) continue;
      if (!freeX && (left < box.left - SLACK || right > box.right + SLACK))
        report('too wide', name);
      if (!freeY && (top < box.top - SLACK || bottom > box.bottom + SLACK))
        report('too tall', name);
    }
    return layer;
  }

  function checkControl(control) {
    const box = control.getBoundingClientRect();
    const name = nameOf(control);
    if (!/[\p{L}\p{N}]/u.test(name)) report('no name', control.outerHTML);
    if (Math.min(box.width, box.height) < 43.9) report('under 44 points', name);
    checkInside(box, control, name, true);
    if (!control.placeholder || control.value) return;
    control.value = control.placeholder;
    if (control.scrollWidth > control.clientWidth) report('cut', control.placeholder);
    control.value = '';
  }

  const shown = (element) => element.checkVisibility({ visibilityProperty: true });
  for (const element of root.querySelectorAll(`${CONTROL}, [tabindex="0"]`)) {
    if (!shown(element)) continue;
    if (element.matches(CONTROL)) checkControl(element);
    else if (getComputedStyle(element).cursor === 'pointer') report('no role', nameOf(element));
  }

  const range = document.createRange();
  const placed = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node; (node = walker.nextNode());) {
    const { data: text, parentElement: element } = node;
    if (!/[\p{L}\p{N}]/u.test(text) || element.closest('svg, textarea') || !shown(element))
      continue;
    range.selectNodeContents(node);
    const wraps = range.getClientRects().length > 1;
    // Word by word, since the spaces at a line's end hang outside it.
    const ink = { left: Infinity, right: -Infinity };
    for (const { 0: word, index } of text.matchAll(/[^\s\-–—/]+/g)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const parts = [...range.getClientRects()].filter(({ width }) => width);
      ink.left = Math.min(ink.left, ...parts.map(({ left }) => left));
      ink.right = Math.max(ink.right, ...parts.map(({ right }) => right));
      const broken = wraps && parts.some(({ top }) => top > parts[0].top + 4);
      const width = parts.reduce((sum, part) => sum + part.width, 0);
      if (broken && width <= widestWholeWord) report('broken', word);
    }
    const block = element.closest('div, h1, h2, h3');
    const { top, bottom } = block.getBoundingClientRect();
    const box = { ...ink, top, bottom };
    if (block.scrollHeight > (bottom - top) * 1.2) report('cut', text);
    placed.push({ ...box, text, block, layer: checkInside(box, block, text) });
  }

  for (const [index, one] of placed.entries()) {
    for (const other of placed.slice(index + 1)) {
      if (one.layer !== other.layer || one.block === other.block) continue;
      const across = Math.min(one.right, other.right) - Math.max(one.left, other.left);
      const down = Math.min(one.bottom, other.bottom) - Math.max(one.top, other.top);
      if (across > 0 && down > SLACK) report('overlap', `${one.text} | ${other.text}`);
    }
  }
  return [...faults];
}
