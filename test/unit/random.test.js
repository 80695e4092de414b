import { selectRandomElement } from '../../src/domain/random';

test.each([
  [0, 'first'],
  [0.5, 'second'],
  [0.999999, 'third'],
])('the random number %p selects the %s element', (randomNumber, expected) => {
  const elements = ['first', 'second', 'third'];

  expect(selectRandomElement(elements, () => randomNumber)).toBe(expected);
});
