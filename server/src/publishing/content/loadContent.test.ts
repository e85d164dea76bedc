import { beforeEach, describe, expect, it } from 'vitest';

import {
  type ContentFixture,
  FREE_SIGHT_FILE,
  createContentFixture,
} from '../testing/contentFixture.ts';
import { loadContent } from './loadContent.ts';

let fixture: ContentFixture;

beforeEach(async () => {
  fixture = await createContentFixture();
  await fixture.editRecord(FREE_SIGHT_FILE, { aliases: ['Café Йота'], radiusM: 80 });
});

async function loadFreeSight() {
  const { content, errors } = await loadContent(fixture.directories.contentDirectory);
  expect(errors).toEqual([]);
  return { ...content.sights.find(({ id }) => id === 'free'), source: null };
}

async function rewriteFreeSight(rewrite: (text: string) => string | Uint8Array) {
  await fixture.writeContentFile(
    FREE_SIGHT_FILE,
    rewrite(await fixture.readContentFile(FREE_SIGHT_FILE)),
  );
}

describe('files as editors save them', () => {
  it.each<[string, (text: string) => string]>([
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['CRLF line ends', (text) => text.replaceAll('\n', '\r\n')],
    ['decomposed Unicode', (text) => text.normalize('NFD')],
    ['quoted numbers', (text) => text.replace(/: ([\d.]+)$/gm, ': "$1"')],
    ['no-break spaces', (text) => text.replaceAll(' ', '\u00A0')],
    ['trailing spaces', (text) => text.replaceAll('\n', '  \n')],
    ['a comment after a value', (text) => text.replace('44.8', '44.8 # at the gate')],
    ['a commented-out line', (text) => text.replace('  ru:', '  #ru: Old\n  ru:')],
    ['an optional key with no value', (text) => `${text}visitorInfo:\n`],
  ])('reads a file with %s like a clean one', async (_name, rewrite) => {
    const expectedSight = await loadFreeSight();

    await rewriteFreeSight(rewrite);

    expect(await loadFreeSight()).toEqual(expectedSight);
  });

  it('reads the .yml extension', async () => {
    const text = await fixture.readContentFile(FREE_SIGHT_FILE);
    await fixture.removeContentFile(FREE_SIGHT_FILE);
    await fixture.writeContentFile('town/sights/free.yml', text);

    expect(await loadFreeSight()).toMatchObject({ id: 'free', radiusM: 80 });
  });

  it('keeps a text that looks like a number', async () => {
    await rewriteFreeSight((text) => text.replace('Café Йота', '1.10'));

    expect(await loadFreeSight()).toMatchObject({ aliases: ['1.10'] });
  });

  it('ignores system files and backups', async () => {
    for (const name of ['.DS_Store', 'Thumbs.db', '._free.yaml', 'free.yaml~', 'desktop.ini']) {
      await fixture.writeContentFile(`town/sights/${name}`, '\0');
    }

    expect(await fixture.listErrors()).toEqual([]);
  });
});

describe('refused files', () => {
  // prettier-ignore
  it.each<[string, (text: string) => string | Uint8Array, string]>([
    ['a decimal comma', (text) => text.replace('44.8', '44,8'), ':7: lng: expected a number'],
    ['a repeated key', (text) => `lng: 44.8\n${text}`, ':8: Map keys must be unique'],
    ['a text cut by #', (text) => text.replace('Name', 'Bath #5'), ':2: "#5" is read as a comment'],
    ['a spaced number sign', (text) => text.replace('Name', 'Bath # 5'), ':2: "# 5" is read as a comment'],
    ['a hashtag', (text) => text.replace('Name', 'The #Tbilisi sign'), ':2: "#Tbilisi sign" is read as a comment'],
    ['a leading &', (text) => text.replace('Name', '&Co Gallery'), ':2: "&Co" is read as an anchor'],
    ['a leading !', (text) => text.replace('Name', '!Hola Gallery'), ':2: "!Hola" is read as a tag'],
    ['a leading *', (text) => text.replace('Name', '*Star'), ':2: "*Star" is read as an alias'],
    ['UTF-16', (text) => Buffer.from(`\uFEFF${text}`, 'utf16le'), 'cannot be read as UTF-8'],
    ['tabs', (text) => text.replace(/^ {2}/gm, '\t'), ':2: is indented with a tab'],
    ['no content', () => '', ':1: is empty'],
    ['too many bytes', (text) => text.padEnd(200_001), 'exceeds the limit of 200000'],
  ])('names the cause for %s', async (_name, rewrite, expectedMessage) => {
    await rewriteFreeSight(rewrite);

    expect(await fixture.listErrors()).toEqual([expect.stringContaining(expectedMessage)]);
  });

  it.each([
    ['town/sights/free.yml', 'duplicate sight id "free"'],
    ['town/sights/Old Church.yaml', '"Old Church" is not a valid id'],
    ['town/sights/church.yaml.txt', 'unexpected file'],
    ['town/sight/church.yaml', 'unexpected file'],
    ['village/sights/church.yaml', 'content/village/destination.yaml: is missing'],
  ])('refuses a sight saved as %s', async (file, expectedMessage) => {
    await fixture.writeContentFile(file, await fixture.readContentFile(FREE_SIGHT_FILE));

    expect(await fixture.listErrors()).toContainEqual(expect.stringContaining(expectedMessage));
  });

  it('refuses an empty content directory, which would remove the whole catalogue', async () => {
    await fixture.removeContentFile('');

    expect(await fixture.listErrors()).toEqual([
      'content: holds no <destination>/destination.yaml',
    ]);
  });
});
