import { getIndexAfterSwipe } from './paging';

test.each([
  ['a left swipe advances in LTR', -200, 0, 390, 2],
  ['a right swipe advances in RTL', 200, 0, -390, 2],
  ['a left swipe goes back in RTL', -200, 0, -390, 0],
  ['a short drag keeps the page', -40, 0, 390, 1],
  ['a short fling advances', -40, -900, 390, 2],
])('%s', (_name, translationX, velocityX, pageOffset, expectedIndex) => {
  expect(getIndexAfterSwipe({ translationX, velocityX }, 1, 3, pageOffset)).toBe(expectedIndex);
});

test('a swipe stops at the last page', () => {
  expect(getIndexAfterSwipe({ translationX: -300, velocityX: 0 }, 2, 3, 390)).toBe(2);
});
