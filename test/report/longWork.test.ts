import { setImmediate as waitForImmediate } from 'node:timers/promises';
import { RENDER_TIMEOUT_MILLISECONDS } from '../../src/report/pdf/renderTextPdf';
import {
  InsufficientSpaceError,
  ReportCancelledError,
} from '../../src/report/reportErrors';
import { createBlankPdf } from '../fakes/fakePdf';
import { setUpReportFixture } from '../support/ReportFixture';

const fixture = setUpReportFixture();

let renderPdf;
let source;

beforeEach(async () => {
  renderPdf = fixture.useBlankRenderer();
  source = await fixture.createSource([{}, {}, {}]);
});

afterEach(() => {
  jest.useRealTimers();
});

async function waitUntil(isDone) {
  while (!(await isDone())) {
    await waitForImmediate();
  }
}

async function hasNoTemporaryFile() {
  return (await fixture.listTemporaryFiles()).length === 0;
}

/** Starts a report whose render settles only when `finishRender` is called. */
async function startStalledReport() {
  let finishRender;
  renderPdf.mockImplementationOnce(
    (request) =>
      new Promise((resolve) => {
        finishRender = async () =>
          resolve(await fixture.writeTemporaryFile(createBlankPdf(request)));
      }),
  );
  const controller = new AbortController();
  const outcome = fixture
    .writeReport(source, { signal: controller.signal })
    .catch((error) => error);
  await waitUntil(() => finishRender);
  return { outcome, finishRender, cancel: () => controller.abort() };
}

function useFakeTimeouts() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
}

it('reports each phase, and each photo as it is added', async () => {
  const steps = [];

  await fixture.writeReport(source, {
    onProgress: ({ phase, photoNumber, photoCount }) =>
      steps.push(`${phase} ${photoNumber}/${photoCount}`),
  });

  expect(steps).toEqual([
    'preparing 1/3',
    'rendering 1/3',
    'embedding 1/3',
    'embedding 2/3',
    'embedding 3/3',
  ]);
});

describe('free space', () => {
  function setFreeByteCount(byteCount) {
    jest
      .spyOn(fixture.backends.fileSystem, 'getFreeByteCount')
      .mockResolvedValue(byteCount);
  }

  it('is checked before any work', async () => {
    const onProgress = jest.fn();
    setFreeByteCount(1000);

    await expect(fixture.writeReport(source, { onProgress })).rejects.toThrow(
      InsufficientSpaceError,
    );

    expect(onProgress).not.toHaveBeenCalled();
  });

  it('suffices at the amount that the error names', async () => {
    setFreeByteCount(0);
    const error = await fixture.writeReport(source).catch((cause) => cause);
    setFreeByteCount(error.requiredByteCount);

    expect((await fixture.writeReport(source)).pageCount).toBe(4);
  });

  it('does not block a report when it is unknown', async () => {
    setFreeByteCount(null);

    expect((await fixture.writeReport(source)).pageCount).toBe(4);
  });
});

describe('cancelling', () => {
  it.each([
    ['preparing', 1],
    ['rendering', 1],
    ['embedding', 1],
    ['embedding', 3],
  ])('rejects while %s photo %i', async (phase, photoNumber) => {
    const controller = new AbortController();

    const report = fixture.writeReport(source, {
      signal: controller.signal,
      onProgress: (progress) =>
        progress.phase === phase &&
        progress.photoNumber === photoNumber &&
        controller.abort(),
    });

    await expect(report).rejects.toThrow(ReportCancelledError);
  });

  it('does not wait for the render, and deletes its late file', async () => {
    const { outcome, finishRender, cancel } = await startStalledReport();

    cancel();

    expect(await outcome).toBeInstanceOf(ReportCancelledError);
    await finishRender();
    await waitUntil(hasNoTemporaryFile);
    expect(await fixture.listTemporaryFiles()).toEqual([]);
  });

  it('does not wait for a resize', async () => {
    const controller = new AbortController();
    jest.spyOn(fixture.resizedCopies, 'getCopy').mockImplementation(() => {
      controller.abort();
      return new Promise(() => {});
    });

    await expect(
      fixture.writeReport(source, { signal: controller.signal }),
    ).rejects.toThrow(ReportCancelledError);
  });

  it('holds the next render back until the abandoned one ends', async () => {
    const { finishRender, cancel } = await startStalledReport();
    cancel();
    let phase;

    const nextReport = fixture.writeReport(source, {
      onProgress: (progress) => (phase = progress.phase),
    });
    await waitUntil(() => phase === 'rendering');
    await waitForImmediate();

    expect(renderPdf).toHaveBeenCalledTimes(1);
    await finishRender();
    expect((await nextReport).pageCount).toBe(4);
  });
});

describe('a render that does not settle', () => {
  let stalledReport;

  beforeEach(async () => {
    useFakeTimeouts();
    stalledReport = await startStalledReport();
    jest.advanceTimersByTime(RENDER_TIMEOUT_MILLISECONDS);
    jest.useRealTimers();
  });

  it('times out', async () => {
    expect((await stalledReport.outcome).message).toContain('did not settle');
  });

  it('has its file deleted if that arrives later', async () => {
    await stalledReport.finishRender();
    await waitUntil(hasNoTemporaryFile);

    expect(await fixture.listTemporaryFiles()).toEqual([]);
  });

  it('does not block the next report', async () => {
    expect((await fixture.writeReport(source)).pageCount).toBe(4);
  });
});

it.each([
  ['an empty file', () => ''],
  ['a file that is not a PDF', () => 'plain text'],
  [
    'an extra page',
    (request) =>
      createBlankPdf({ ...request, html: `${request.html}<section>` }),
  ],
])('rejects and cleans up when the renderer writes %s', async (_, render) => {
  renderPdf.mockImplementation((request) =>
    fixture.writeTemporaryFile(render(request)),
  );

  await expect(fixture.writeReport(source)).rejects.toThrow();

  expect(await fixture.listTemporaryFiles()).toEqual([]);
});

it('rejects when an append resolves without writing', async () => {
  jest
    .spyOn(fixture.backends.fileSystem, 'appendBase64')
    .mockResolvedValueOnce(undefined);

  await expect(fixture.writeReport(source)).rejects.toThrow(
    /has \d+ bytes, expected \d+/,
  );
});
