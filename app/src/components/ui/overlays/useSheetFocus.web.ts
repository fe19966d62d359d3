import { useEffect, useState } from 'react';

/**
 * Focusing a field that is still sliding in scrolls even `overflow: hidden` boxes, which would
 * leave the sheet hanging above the bottom edge.
 */
function holdInPlace(content: HTMLElement | null): void {
  for (let box = content?.parentElement; box; box = box.parentElement) {
    if (getComputedStyle(box).overflow !== 'hidden') continue;
    box.scrollTop = 0;
    box.style.overflow = 'clip';
  }
}

/** Gives a ref for a sheet's content, and returns focus to the control that opened the sheet. */
export function useSheetFocus() {
  const [opener] = useState(document.activeElement);
  useEffect(
    () => () => {
      const unclaimed = document.activeElement === document.body;
      if (unclaimed && opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    },
    [opener],
  );
  return holdInPlace;
}
