/** Symbols and names that people write beside an amount, by ISO 4217 code, in lowercase. */
const CURRENCY_ALIASES: Record<string, string[]> = {
  ARS: ['$', 'ar$', 'peso', 'pesos'],
  AUD: ['$', 'a$', 'au$', 'dollar', 'dollars'],
  BRL: ['r$', 'real', 'reais'],
  CAD: ['$', 'c$', 'ca$', 'dollar', 'dollars'],
  CHF: ['fr', 'sfr', 'franc', 'francs', 'franken'],
  CLP: ['$', 'peso', 'pesos'],
  CNY: ['¥', 'cn¥', '元', 'rmb', 'yuan'],
  CZK: ['kč', 'koruna', 'korun'],
  DKK: ['kr', 'krone', 'kroner'],
  EUR: ['€', 'euro', 'euros'],
  GBP: ['£', 'pound', 'pounds'],
  HKD: ['$', 'hk$', 'dollar', 'dollars'],
  HUF: ['ft', 'forint'],
  IDR: ['rp', 'rupiah'],
  ILS: ['₪', 'shekel', 'shekels'],
  INR: ['₹', 'rs', 'rupee', 'rupees'],
  JPY: ['¥', 'jp¥', '円', 'yen'],
  KRW: ['₩', '원', 'won'],
  MXN: ['$', 'mx$', 'peso', 'pesos'],
  MYR: ['rm', 'ringgit'],
  NOK: ['kr', 'krone', 'kroner'],
  NZD: ['$', 'nz$', 'dollar', 'dollars'],
  PHP: ['₱', 'peso', 'pesos'],
  PLN: ['zł', 'zl', 'złoty', 'zloty'],
  RON: ['lei', 'leu'],
  RUB: ['₽', 'руб', 'ruble', 'rubles', 'rouble', 'roubles'],
  SEK: ['kr', 'krona', 'kronor'],
  SGD: ['$', 's$', 'dollar', 'dollars'],
  THB: ['฿', 'บาท', 'baht'],
  TRY: ['₺', 'tl', 'lira'],
  TWD: ['$', 'nt$', 'ntd', '元', 'dollar', 'dollars'],
  UAH: ['₴', 'грн', 'hryvnia'],
  USD: ['$', 'us$', 'dollar', 'dollars', 'usdollar', 'usdollars', 'ドル'],
  VND: ['₫', 'đ', 'dong'],
  ZAR: ['r', 'rand'],
};

/** The other ISO 4217 codes in use. Not any three capitals qualify: "10 OFF" is not a price. */
const OTHER_CURRENCY_CODES = `
  AED AFN ALL AMD AOA AWG AZN BAM BBD BDT BGN BHD BIF BMD BND BOB BSD BTN BWP BYN BZD CDF COP CRC
  CUP CVE DJF DOP DZD EGP ERN ETB FJD FKP GEL GHS GIP GMD GNF GTQ GYD HNL HTG IQD IRR ISK JMD JOD
  KES KGS KHR KMF KPW KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR
  MWK MZN NAD NGN NIO NPR OMR PAB PEN PGK PKR PYG QAR RSD RWF SAR SBD SCR SDG SHP SLE SOS SRD SSP
  STN SYP SZL TJS TMT TND TOP TTD TZS UGX UYU UZS VES VUV WST XAF XCD XCG XOF XPF YER ZMW ZWG
`
  .trim()
  .split(/\s+/);

/** A Unicode currency sign with an optional country prefix. */
const CURRENCY_SIGN_PATTERN = /^[A-Z]{0,3} ?\p{Sc}$/u;

function normalizeCurrencyLabel(label: string): string {
  return label.normalize('NFKC').toLowerCase().replace(/[\s.]/g, '');
}

const CURRENCY_CODES_BY_LABEL = new Map<string, string[]>();
for (const [code, aliases] of Object.entries(CURRENCY_ALIASES)) {
  for (const label of [code.toLowerCase(), ...aliases]) {
    CURRENCY_CODES_BY_LABEL.set(label, [...(CURRENCY_CODES_BY_LABEL.get(label) ?? []), code]);
  }
}

/** Returns every ISO code that `label` can denote: "¥" gives CNY and JPY. */
function findCurrencyCodes(label: string): string[] {
  return CURRENCY_CODES_BY_LABEL.get(normalizeCurrencyLabel(label)) ?? [];
}

/** Unlike `isCurrencyLabel`, rejects three capitals that are not a listed code, such as "HEX". */
export function isKnownCurrency(label: string): boolean {
  return findCurrencyCodes(label).length > 0;
}

export function isCurrencyLabel(label: string): boolean {
  return (
    CURRENCY_SIGN_PATTERN.test(label) ||
    OTHER_CURRENCY_CODES.includes(label) ||
    isKnownCurrency(label)
  );
}

/** Returns whether two symbols, codes or names can denote one currency, such as "USD" and "$". */
export function isSameCurrency(firstLabel: string, secondLabel: string): boolean {
  if (normalizeCurrencyLabel(firstLabel) === normalizeCurrencyLabel(secondLabel)) {
    return true;
  }
  const secondCodes = findCurrencyCodes(secondLabel);
  return findCurrencyCodes(firstLabel).some((code) => secondCodes.includes(code));
}
