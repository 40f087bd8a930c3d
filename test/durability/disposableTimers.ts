/**
 * An app killed during a render leaves its 60 s timeout behind, which would
 * keep Jest from exiting. Fake timers that follow real time are discarded.
 */
export function installDisposableTimers(): void {
  beforeAll(() => {
    jest.useFakeTimers({ advanceTimers: 1 });
  });
  afterAll(() => {
    jest.useRealTimers();
  });
}
