/** `getRandomNumber` returns a number in [0, 1), as Math.random does. */
export function selectRandomElement(elements, getRandomNumber) {
  return elements[Math.floor(getRandomNumber() * elements.length)];
}
