import {format} from 'node:util';

// A test that expects a message replaces the method with jest.spyOn.
const messages: string[] = [];
for (const method of ['error', 'warn']) {
  console[method] = (...values) => {
    messages.push(`console.${method}: ${format(...values)}`);
  };
}

// Throwing from the console method itself would reach the caller's catch block.
function assertNoConsoleOutput() {
  if (messages.length > 0) {
    throw new Error(`Unexpected ${messages.splice(0).join('\n\n')}`);
  }
}

afterEach(assertNoConsoleOutput);
afterAll(assertNoConsoleOutput);
