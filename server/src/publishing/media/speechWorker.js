import { tsImport } from 'tsx/esm/api';

// Worker threads do not inherit the TypeScript loader on Node 20, so the entry is JavaScript.
const { synthesizeSpeech } = await tsImport('./synthesizeSpeech.ts', import.meta.url);

export default synthesizeSpeech;
