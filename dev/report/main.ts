import { resolveArgumentPath, runCommand } from './commandLine';
import { runScenario } from './runScenario';

runCommand(async () => {
  const paths = process.argv.slice(2).map(resolveArgumentPath);
  const [scenarioPath, outputDirectory] = paths;
  if (!scenarioPath || !outputDirectory || paths.length > 2) {
    throw new Error(
      'Usage: npm run --silent report -- <scenario.json> <output_directory>',
    );
  }
  const { htmlPath, pdfPath } = await runScenario(
    scenarioPath,
    outputDirectory,
  );
  console.log(htmlPath);
  console.log(pdfPath);
});
