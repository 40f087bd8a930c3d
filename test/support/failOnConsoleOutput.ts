import { format } from 'node:util';

const messages: string[] = [];

/** Fails each test that calls `console.error` or `console.warn`. */
export function failOnConsoleOutput(): void {
  for (const methodName of ['error', 'warn'] as const) {
    console[methodName] = (...args) => {
      messages.push(format(...args));
    };
  }
  afterEach(() => {
    const output = takeConsoleOutput();
    if (output !== '') {
      throw new Error(`Unexpected console output:\n${output}`);
    }
  });
}

/** Returns and clears the output so far, for a test that expects some. */
export function takeConsoleOutput(): string {
  return messages.splice(0).join('\n');
}
