import { detectLyricsLanguage, getLineCells } from '..';
import type { ChartLanguage } from '../..';

const EXPECTED_WORDS = {
  sk: 'mi·losť pie·seň via·no·ce ti·cho srd·ce sln·ko vŕ·ba me·dzi te·bou mô·že na·u·čiť Má·ri·a do·brý',
  cs: 'lou·ka du·cha vl·na ví·tr ne·sl do·bře Ma·ri·e po·u·čit pou·ze zmrz·li·na',
  en: 'A·ma·zing grace saved wan·ted lit·tle mo·ther glo·ri·ous na·tion be·ing a·way pow·er eyes gra·ces lone·ly be·yond eve·ry the cry·ing',
};

function splitSyllables(line: string, language: ChartLanguage) {
  const cells = getLineCells(line, language).slice(0, -1);
  return cells.map(cell => cell.text).join('·');
}

describe.each(['sk', 'cs', 'en'] as const)('in %s', language => {
  it.each(EXPECTED_WORDS[language].split(' '))('splits %s', expectedWord => {
    expect(splitSyllables(expectedWord.replaceAll('·', ''), language)).toBe(expectedWord);
  });
});

it('keeps punctuation with its word', () => {
  expect(splitSyllables('„Pane, ha-le v nebi!“', 'sk')).toBe('„Pa·ne, ·ha-·le ·v ·ne·bi!“');
});

it('splits decomposed accents like composed ones', () => {
  expect(splitSyllables('môže vŕba'.normalize('NFD'), 'sk').normalize()).toBe('mô·že ·vŕ·ba');
});

it.each([
  ['[G]How sweet the sound', 'sk', 'en'],
  ['Ráno svítá nad řekou', 'en', 'cs'],
  ['Keď sa ráno zobudím', 'cs', 'sk'],
  ['la la', 'cs', 'cs'],
] as const)('detects the language of "%s" for a user in %s', (body, userLanguage, expected) => {
  expect(detectLyricsLanguage(body, userLanguage)).toBe(expected);
});
