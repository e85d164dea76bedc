import { writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { readDirectoryConfig } from '../config.ts';
import { InvalidContentError } from '../publishing/content/contentError.ts';
import { loadContent } from '../publishing/content/loadContent.ts';
import { renderMapPreview } from '../publishing/tiles/renderMapPreview.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  const [destinationId = '', zoom = '', outputPath] = positionals;
  if (!/^\d+$/.test(zoom) || !outputPath) {
    throw new Error('Expected the arguments DESTINATION ZOOM OUTPUT.png');
  }
  const { content, errors } = await loadContent(readDirectoryConfig(process.env).contentDirectory);
  if (errors.length > 0) throw new InvalidContentError(errors);
  const destination = content.destinations.find(({ id }) => id === destinationId);
  const schematicPath = content.schematicPaths.get(destinationId);
  if (!destination || !schematicPath) {
    throw new Error(`No destination "${destinationId}" with a schematic.geojson`);
  }
  await writeFile(
    outputPath,
    await renderMapPreview(schematicPath, destination.bbox, Number(zoom)),
  );
  console.log(`Wrote ${outputPath}.`);
});
