const PROJECTION_SECONDS = 0.2;
const PAGE_TURN_FRACTION = 0.3;

interface Swipe {
  translationX: number;
  velocityX: number;
}

/** `pageOffset` is the distance from one page to the next: the page width, negated in RTL. */
export function getIndexAfterSwipe(
  swipe: Swipe,
  index: number,
  pageCount: number,
  pageOffset: number,
): number {
  const pageFraction = -(swipe.translationX + swipe.velocityX * PROJECTION_SECONDS) / pageOffset;
  const step = Math.abs(pageFraction) < PAGE_TURN_FRACTION ? 0 : Math.sign(pageFraction);
  return Math.min(Math.max(index + step, 0), pageCount - 1);
}
