/** The form in which typed text is compared: lowercase, no accents, single inner spaces. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Removes NUL and unpaired surrogates, which pasted text can hold and the server refuses. */
export function removeInvalidCharacters(text: string): string {
  // A surrogate pair matches the first alternative, which keeps it.
  return text.replace(/([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g, '$1');
}

/** A typed non-negative number with a decimal point or comma, or NaN. */
export function parseDecimal(text: string): number {
  const decimalText = normalizeText(text).replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(decimalText) ? Number(decimalText) : NaN;
}
