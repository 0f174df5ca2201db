// ISO 4217. Engines disagree on these, and phone and server must count the same minor units.
const WITHOUT_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const WITH_THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

function decimalsOf(currency: string): number {
  if (WITHOUT_DECIMALS.includes(currency)) return 0;
  return WITH_THREE_DECIMALS.includes(currency) ? 3 : 2;
}

/** 1850 euro cents as `18.50`. */
export function toDecimal(cents: number, currency: string): string {
  const decimals = decimalsOf(currency);
  return (cents / 10 ** decimals).toFixed(decimals);
}

export function formatMoney(cents: number, currency: string, locale: string): string {
  const decimals = decimalsOf(currency);
  const format = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
  return format.format(cents / 10 ** decimals);
}

const AMOUNT = /^(\d+|[1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:([.,])(\d+))?$/;
const ONE_MARK_THEN_THREE_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Reads an amount as people write it (`15`, `18.5`, `15,00 €`, `¥1,500`) into minor units. */
export function parseMoney(typed: string, currency: string): number | 'ambiguous' | 'invalid' {
  const decimals = decimalsOf(currency);
  const bare = typed
    .toUpperCase()
    .replace(currency, '')
    .replace(/[\s'’€$£¥₹₩]/g, '')
    .replace(/[.,][-–]+$/, '');

  // 1.500 is one and a half in London and fifteen hundred in Berlin, unless the currency has no fractions.
  if (ONE_MARK_THEN_THREE_DIGITS.test(bare)) return decimals === 0 ? Number(bare.replace(/[.,]/, '')) : 'ambiguous';

  const [, whole, groupMark, decimalMark, fraction = ''] = AMOUNT.exec(bare) ?? [];
  if (whole === undefined || (groupMark !== undefined && groupMark === decimalMark)) return 'invalid';

  const minor = fraction.replace(/0+$/, '');
  if (minor.length > decimals) return 'invalid';
  return Number(whole.replace(/[.,]/g, '') + minor.padEnd(decimals, '0'));
}
