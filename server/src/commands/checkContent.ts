import { readDirectoryConfig } from '../config.ts';
import { checkContent } from '../publishing/checks/checkContent.ts';
import { summarizeContent } from '../publishing/checks/summarizeContent.ts';
import { InvalidContentError } from '../publishing/content/contentError.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async () => {
  const { content, sourceData, errors } = await checkContent(readDirectoryConfig(process.env));
  const { records, languages, coverage } = summarizeContent(content, sourceData);
  console.table(records);
  console.table(languages);
  console.log(coverage.join('\n'));
  if (errors.length > 0) throw new InvalidContentError(errors);
  console.log('No errors.');
});
