const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+(?!\d))/g;

function groupThousands(digits: string): string {
  return digits.replace(THOUSANDS_BOUNDARY, ',');
}

/** 124050 is "$1,240.50", and -50 is "−$0.50". */
export function formatMoney(amountCents: number): string {
  const sign = amountCents < 0 ? '−' : '';
  return `${sign}$${groupThousands((Math.abs(amountCents) / 100).toFixed(2))}`;
}

/** 200 is "+$2.00", and -50 is "−$0.50". */
export function formatPriceDelta(deltaCents: number): string {
  return `${deltaCents > 0 ? '+' : ''}${formatMoney(deltaCents)}`;
}

/** 0.44 is "0.4 mi". The smallest distance shown is "0.1 mi". */
export function formatDistance(distanceMi: number): string {
  return `${groupThousands(Math.max(distanceMi, 0.1).toFixed(1))} mi`;
}

/** "1 item", "2 items", "1,000 restaurants". */
export function formatCount(count: number, noun: string): string {
  return `${groupThousands(String(count))} ${noun}${count === 1 ? '' : 's'}`;
}
