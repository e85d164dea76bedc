import { readDirectoryConfig } from '../config.ts';
import { fetchPhotos } from '../publishing/photos/fetchPhotos.ts';
import { withProgressBar } from '../publishing/progressBar.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async () => {
  const { missingCount, downloadedCount, failures } = await withProgressBar((onProgress) =>
    fetchPhotos({ ...readDirectoryConfig(process.env), onProgress }),
  );
  console.log(`Downloaded ${downloadedCount} of ${missingCount} missing photos.`);
  if (failures.length > 0) throw new Error(failures.join('\n'));
});
