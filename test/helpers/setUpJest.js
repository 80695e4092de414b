import { format } from 'node:util';

// A test that expects console output replaces the spy's implementation.
let consoleMessages;

beforeEach(() => {
  consoleMessages = [];
  for (const methodName of ['error', 'warn']) {
    jest.spyOn(console, methodName).mockImplementation((...parameters) => {
      consoleMessages.push(`console.${methodName}: ${format(...parameters)}`);
    });
  }
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(`Unexpected ${consoleMessages.join('\n')}`);
  }
});
