interface IndexRange {
  startIndex: number;
  /** Inclusive. */
  endIndex: number;
}

/** The maximal runs of consecutive `values` that are not null. */
export function findDataRanges(values: readonly (number | null)[]): IndexRange[] {
  const ranges: IndexRange[] = [];
  for (const [index, value] of values.entries()) {
    if (value === null) continue;
    const lastRange = ranges.at(-1);
    if (lastRange?.endIndex === index - 1) lastRange.endIndex = index;
    else ranges.push({ startIndex: index, endIndex: index });
  }
  return ranges;
}
