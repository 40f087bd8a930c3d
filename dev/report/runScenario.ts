import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { DEFAULT_REPORT_OPTIONS } from '../../src/models/report';
import { resolveFileUri } from '../../src/persistence/fileLocations';
import { createNodeBackends } from './nodeBackends';
import { readScenario } from './scenario';
import { ScriptedApp } from './ScriptedApp';

export interface ScenarioOutput {
  readonly htmlPath: string;
  readonly pdfPath: string;
}

/** Writes nothing to `outputDirectory` unless the report is complete. */
export async function runScenario(
  scenarioPath: string,
  outputDirectory: string,
): Promise<ScenarioOutput> {
  const scenario = await readScenario(scenarioPath);
  const backends = await createNodeBackends();
  try {
    let html = '';
    const app = await ScriptedApp.launch({
      ...backends,
      pdfRenderer: {
        renderPdf(request) {
          html = request.html;
          return backends.pdfRenderer.renderPdf(request);
        },
      },
    });
    const inspectionId = await app.createInspection(scenario);
    for (const photo of scenario.photos) {
      const filePath = resolve(dirname(scenarioPath), photo.filePath);
      await app.capturePhoto(inspectionId, { ...photo, filePath });
    }
    const report = await app.generateReport(
      inspectionId,
      scenario.generatedAt,
      { ...DEFAULT_REPORT_OPTIONS, ...scenario.options },
    );

    const htmlPath = join(outputDirectory, 'report.html');
    const pdfPath = join(outputDirectory, report.fileName);
    await mkdir(outputDirectory, { recursive: true });
    await writeFile(htmlPath, html);
    await copyFile(resolveFileUri(backends.fileSystem, report), pdfPath);
    return { htmlPath, pdfPath };
  } finally {
    await backends.dispose();
  }
}
