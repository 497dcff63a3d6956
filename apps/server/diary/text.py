import re
import unicodedata

COMBINING_MARKS = re.compile("[\u0300-\u036f]")
# JavaScript's `\s`. Python's also matches U+001C to U+001F and U+0085, and lacks U+FEFF.
WHITESPACE = re.compile("[\t-\r \u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff]+")


def normalize_text(text: str) -> str:
    """Return the same result as `normalizeText` in apps/mobile/domain/text.ts."""
    unaccented_text = COMBINING_MARKS.sub("", unicodedata.normalize("NFKD", text))
    return WHITESPACE.sub(" ", unaccented_text.lower()).strip(" ")
