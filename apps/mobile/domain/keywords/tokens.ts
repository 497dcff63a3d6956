import { getStem } from './stems';

/** A word, a number or a punctuation mark. Spaces and hyphens produce no token. */
export interface Token {
  /** The stem of a word, or one of `. , : ( ) /` for a class of punctuation. */
  stem: string;
  /** Half-open range of UTF-16 offsets in the original text. */
  start: number;
  end: number;
  isLineStart: boolean;
}

// Combining marks, Greek, Cyrillic, Hebrew, Latin, Arabic, Indic, Georgian, Ethiopic and ligatures.
const LETTERS =
  '\\u0300-\\u05ffa-zA-Z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u02af\\u0620-\\u06d3' +
  '\\u08a0-\\u0963\\u0970-\\u0dff\\u10a0-\\u10ff\\u1200-\\u135a\\u1e00-\\u1fff\\ufb00-\\ufb06';
// Thai, Lao, kana, Han and Hangul compound without spaces, so each character is a token.
const UNSPACED_LETTERS = '\\u0e00-\\u0eff\\u3041-\\u30fa\\u30fc\\u3400-\\u9fff\\uac00-\\ud7a3';

const TOKEN_PATTERN = new RegExp(
  [
    `[${LETTERS}]+(?:['’][sStT](?![${LETTERS}]))?`,
    '[\\n.!?。,;•·|、，،:()[\\]{}/&+]',
    '\\d+(?:[.,]\\d+)?',
    ' [-–—] (?![fF][rR][eE][eE])',
    `[${UNSPACED_LETTERS}]\\u3099?`,
  ].join('|'),
  'g',
);

const NUMBER_PATTERN = /^\d/;

const SYMBOLS_BY_STEM = {
  '.': ['.', '!', '?', '。'],
  ',': [',', ';', '•', '·', '|', '、', '，', '،', ' - ', ' – ', ' — '],
  ':': [':'],
  '(': ['(', '[', '{'],
  ')': [')', ']', '}'],
  '/': ['/'],
  and: ['&', '+'],
};
const SYMBOL_STEMS = Object.entries(SYMBOLS_BY_STEM).flatMap(([stem, symbols]) =>
  symbols.map((symbol): [string, string] => [symbol, stem]),
);
const PUNCTUATION_STEMS = new Set(['.', ',', ':', '(', ')', '/']);

// Diaries repeat a small vocabulary, and stemming is the costliest step without a JIT.
const STEM_CACHE_MAX_SIZE = 20_000;
let stemCache = new Map(SYMBOL_STEMS);

function cacheStem(word: string): string {
  if (stemCache.size >= STEM_CACHE_MAX_SIZE) stemCache = new Map(SYMBOL_STEMS);
  const stem = NUMBER_PATTERN.test(word) ? word : getStem(word);
  stemCache.set(word, stem);
  return stem;
}

export function isPunctuation(stem: string): boolean {
  return PUNCTUATION_STEMS.has(stem);
}

export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  let isLineStart = false;
  let end = 0;
  // `match` allocates no result array per token, which makes it faster than an `exec` loop.
  for (const word of text.match(TOKEN_PATTERN) ?? []) {
    const start = text.indexOf(word, end);
    end = start + word.length;
    if (word !== '\n') {
      tokens.push({ stem: stemCache.get(word) ?? cacheStem(word), start, end, isLineStart });
    }
    isLineStart = word === '\n';
  }
  return tokens;
}

export function getStems(phrase: string): string[] {
  return tokenizeText(phrase).map((token) => token.stem);
}

/** Equal for keywords that differ only in case, accents, plurals or punctuation. */
export function getKeywordKey(keyword: string): string {
  return getStems(keyword)
    .filter((stem) => !isPunctuation(stem))
    .join(' ');
}
