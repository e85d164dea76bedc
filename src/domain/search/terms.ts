/** Close to the romanisation of English-language maps, so that a name is spelled alike in all three scripts. */
// prettier-ignore
const LATIN_BY_LETTER: Record<string, string> = {
  а: 'a', б: 'b', в: 'v', г: 'g', д: 'd', е: 'e', ж: 'zh', з: 'z', и: 'i', к: 'k', л: 'l',
  м: 'm', н: 'n', о: 'o', п: 'p', р: 'r', с: 's', т: 't', у: 'u', ф: 'f', х: 'kh', ц: 'ts',
  ч: 'ch', ш: 'sh', щ: 'sh', ъ: '', ы: 'i', ь: '', э: 'e', ю: 'iu', я: 'ia',
  ა: 'a', ბ: 'b', გ: 'g', დ: 'd', ე: 'e', ვ: 'v', ზ: 'z', თ: 't', ი: 'i', კ: 'k', ლ: 'l',
  მ: 'm', ნ: 'n', ო: 'o', პ: 'p', ჟ: 'zh', რ: 'r', ს: 's', ტ: 't', უ: 'u', ფ: 'p', ქ: 'k',
  ღ: 'gh', ყ: 'q', შ: 'sh', ჩ: 'ch', ც: 'ts', ძ: 'dz', წ: 'ts', ჭ: 'ch', ხ: 'kh', ჯ: 'j', ჰ: 'h',
};

/** A digraph maps to its first letter where possible, so that half of it still matches as a prefix. */
// prettier-ignore
const CANONICAL_SPELLINGS: Record<string, string> = {
  dzh: 'j', dj: 'j', gh: 'g', kh: 'k', ph: 'p', th: 't', tz: 'ts', f: 'p', q: 'k', w: 'v', x: 'k',
  y: 'i',
};

const NON_LATIN_LETTER = /[а-яა-ჰ]/g;
const SPELLING_VARIANT = new RegExp(Object.keys(CANONICAL_SPELLINGS).join('|'), 'g');
const DIACRITIC_OR_APOSTROPHE = /[\u0300-\u036F]|['’‘ʼ`]/g;
const DOUBLED_LETTER = /([a-z])\1/g;

/** Splits `text` into lower-case Latin terms in which the common spellings of a word are equal. */
export function extractTerms(text: string): string[] {
  const canonicalText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(DIACRITIC_OR_APOSTROPHE, '')
    .replace(NON_LATIN_LETTER, (letter) => LATIN_BY_LETTER[letter] ?? letter)
    .replace(SPELLING_VARIANT, (variant) => CANONICAL_SPELLINGS[variant] ?? variant)
    .replace(DOUBLED_LETTER, '$1');
  return canonicalText.match(/[a-z0-9]+/g) ?? [];
}
