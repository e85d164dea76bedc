import type { MediaLayout } from '../mediaLayout.ts';
import type { Content } from './content/content.ts';
import type { SourceData } from './content/sourceData.ts';
import type { ProgressListener } from './progress.ts';

/** What every build step needs. `content` has passed the checks. */
export interface BuildContext {
  content: Content;
  sourceData: SourceData;
  layout: MediaLayout;
  onProgress: ProgressListener;
}

/** Returns the value of a key that the content checks or an earlier build step guarantee. */
export function getRequiredValue<Value>(values: ReadonlyMap<string, Value>, key: string): Value {
  const value = values.get(key);
  if (value === undefined) throw new Error(`no value for key "${key}"`);
  return value;
}
