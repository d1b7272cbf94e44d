const CHOICE = '[role=radio], [role=tab]';
const STEPS: Partial<Record<string, number>> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };
const TRAIL_LENGTH = 200;

function all(selector: string, within: ParentNode = document): HTMLElement[] {
  return [...within.querySelectorAll<HTMLElement>(selector)];
}

function isShown(element: Element): boolean {
  return element.isConnected && element !== document.body && !element.closest('[aria-hidden=true]');
}

function shownScreens(): HTMLElement[] {
  return all('[data-screen]').filter(isShown);
}

function focusHeading(screen: HTMLElement): void {
  const heading = screen.querySelector('h1');
  heading?.setAttribute('tabindex', '-1');
  heading?.focus();
}

/** A virtual list recycles its cells where they stand, and Tab follows the page's order, not the eye's. */
function sortCells(): void {
  const cells = all('[data-cell]').filter(isShown);
  for (const list of new Set(cells.map((cell) => cell.parentElement))) {
    const standing = cells.filter((cell) => cell.parentElement === list);
    const sorted = [...standing].sort((a, b) => a.offsetTop - b.offsetTop || a.offsetLeft - b.offsetLeft);
    if (sorted.every((cell, index) => cell === standing[index])) continue;
    // Moving the cell that has the focus would drop it.
    const held = sorted.find((cell) => cell.contains(document.activeElement)) ?? sorted[0];
    held.before(...sorted.slice(0, sorted.indexOf(held)));
    held.after(...sorted.slice(sorted.indexOf(held) + 1));
  }
}

/** Arrows only move, since some choices close their dialog or ask for an upgrade. */
function stepAmongChoices(event: KeyboardEvent, from: HTMLElement): void {
  const step = STEPS[event.key];
  const group = from.closest('[role=radiogroup], [role=tablist], [aria-modal]');
  if (!step || !group || !from.matches(CHOICE) || event.altKey || event.metaKey) return;
  event.preventDefault();
  sortCells();
  const choices = all(CHOICE, group).filter((choice) => !choice.matches(':disabled'));
  choices[choices.indexOf(from) + step]?.focus();
}

/** Remembers where the keyboard has been, and puts the focus right after the page has changed under it. */
function createKeeper(): { note(key: string, target: HTMLElement): void; settle(): void } {
  const seen = new WeakSet<Element>();
  /** For each screen, the control that was last used in it. */
  const lastUsed = new WeakMap<Element, HTMLElement>();
  let screens: HTMLElement[] = [];
  let trail: HTMLElement[] = [];
  let pressedButton = false;

  function focusNewScreen(before: HTMLElement[]): void {
    const [screen, pane] = screens;
    if (screen !== before[0]) {
      const opener = lastUsed.get(screen);
      if (opener && isShown(opener)) opener.focus();
      else focusHeading(screen);
    } else if (pane && !seen.has(pane) && pressedButton) {
      focusHeading(pane);
    }
  }

  return {
    note(key, target) {
      screens = shownScreens();
      screens.forEach((screen) => seen.add(screen));
      trail = [...trail.filter((stop) => stop.isConnected && stop !== target), target].slice(-TRAIL_LENGTH);
      pressedButton = (key === 'Enter' || key === ' ') && target.matches('[role=button]');

      const [screen, pane] = screens;
      if (screens.some((each) => each.contains(target))) lastUsed.set(screen, target);
      else if (!target.closest('[aria-modal]')) lastUsed.delete(screen);
      if (key === 'Escape' && pane?.contains(target)) all('[aria-current=true]').find(isShown)?.focus();
    },

    settle() {
      const now = shownScreens();
      if (now.length === 0) return;
      const before = screens;
      screens = now;
      const dialog = all('[aria-modal]').findLast(isShown);
      const isLost = (): boolean => !isShown(document.activeElement ?? document.body);
      // A screen may have given the focus to a field of its own.
      if (!dialog && (isLost() || document.activeElement === trail.at(-1))) focusNewScreen(before);
      screens.forEach((screen) => seen.add(screen));
      if (!isLost()) return;

      const nearest = trail.findLast((stop) => isShown(stop) && (dialog ?? document).contains(stop));
      if (nearest) nearest.focus();
      else if (!dialog) focusHeading(screens[0]);
    },
  };
}

/**
 * Keeps the focus where a keyboard's user expects it. It wakes at Tab and sleeps at a tap or a click,
 * so it costs a finger or a mouse nothing. Returns a way to stop.
 */
export function guideKeyboardFocus(): () => void {
  const keeper = createKeeper();
  let isAwake = false;
  let frame = 0;
  const changes = new MutationObserver(() => {
    cancelAnimationFrame(frame);
    frame = requestAnimationFrame(keeper.settle);
  });

  function follow(event: KeyboardEvent): void {
    const { key, target } = event;
    if (key === 'Tab') {
      isAwake = true;
      changes.observe(document.body, {
        subtree: true,
        childList: true,
        attributeFilter: ['aria-hidden', 'disabled'],
      });
      sortCells();
    }
    if (!isAwake || !(target instanceof HTMLElement)) return;
    keeper.note(key, target);
    stepAmongChoices(event, target);
  }

  function sleep(): void {
    isAwake = false;
    changes.disconnect();
    cancelAnimationFrame(frame);
  }

  document.addEventListener('keydown', follow, true);
  document.addEventListener('pointerdown', sleep, true);
  return () => {
    sleep();
    document.removeEventListener('keydown', follow, true);
    document.removeEventListener('pointerdown', sleep, true);
  };
}
