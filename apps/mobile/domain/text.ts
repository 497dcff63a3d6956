/** The form in which typed text is compared: lowercase, no accents, single inner spaces. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** A typed non-negative number with a decimal point or comma, or NaN. */
export function parseDecimal(text: string): number {
  const decimalText = normalizeText(text).replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(decimalText) ? Number(decimalText) : NaN;
}
