const MAX_RATE_BASIS_POINTS = 10_000;

/** 1250 gives "12.5%". */
export function formatRate(basisPoints: number): string {
  return `${basisPoints / 100}%`;
}

/** Returns basis points, or null unless `text` is 0 to 100 with at most two decimals. */
export function parseRate(text: string): number | null {
  const match = /^(\d{1,3})(?:\.(\d{0,2}))?%?$/.exec(text.replace(/\s/g, ''));
  if (!match) {
    return null;
  }
  const [, percent = '', fraction = ''] = match;
  const basisPoints = Number(percent + fraction.padEnd(2, '0'));
  return basisPoints <= MAX_RATE_BASIS_POINTS ? basisPoints : null;
}
