/** The widths, in modules, of each symbol's alternating bars and spaces. The index is its value. */
const SYMBOL_WIDTHS = `
  212222 222122 222221 121223 121322 131222 122213 122312 132212 221213
  221312 231212 112232 122132 122231 113222 123122 123221 223211 221132
  221231 213212 223112 312131 311222 321122 321221 312212 322112 322211
  212123 212321 232121 111323 131123 131321 112313 132113 132311 211313
  231113 231311 112133 112331 132131 113123 113321 133121 313121 211331
  231131 213113 213311 213131 311123 311321 331121 312113 312311 332111
  314111 221411 431111 111224 111422 121124 121421 141122 141221 112214
  112412 122114 122411 142112 142211 241211 221114 413111 241112 134111
  111242 121142 121241 114212 124112 124211 411212 421112 421211 212141
  214121 412121 111143 111341 131141 114113 114311 411113 411311 113141
  114131 311141 411131 211412 211214 211232 2331112`
  .trim()
  .split(/\s+/);

const START_SET_C = 105;
const STOP = 106;
const CHECKSUM_MODULUS = 103;
const QUIET_ZONE_MODULES = 10;

interface BarcodeDrawing {
  /** The width, with both quiet zones. */
  moduleCount: number;
  /** SVG path data for the bars, in a view box that is `moduleCount` wide and 1 high. */
  path: string;
}

/** Encodes an even number of digits in Code 128 set C. */
export function encodeCode128C(digits: string): BarcodeDrawing {
  if (!/^(\d\d)+$/.test(digits)) {
    throw new Error(`digits must be pairs of digits, got ${digits.length} characters`);
  }
  const values = Array.from(digits.matchAll(/\d\d/g), ([pair]) => Number(pair));
  const weightedSum = values.reduce((sum, value, index) => sum + value * (index + 1), START_SET_C);
  const symbols = [START_SET_C, ...values, weightedSum % CHECKSUM_MODULUS, STOP];
  const widths = Array.from(symbols.map((symbol) => SYMBOL_WIDTHS[symbol]).join(''), Number);

  let offset = QUIET_ZONE_MODULES;
  let path = '';
  widths.forEach((width, index) => {
    const isBar = index % 2 === 0;
    if (isBar) path += `M${offset} 0h${width}v1h-${width}z`;
    offset += width;
  });
  return { moduleCount: offset + QUIET_ZONE_MODULES, path };
}
