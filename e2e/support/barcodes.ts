import { readFileSync } from 'node:fs';

import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Without the packaged binary, the library downloads one.
const wasmBinary = new Uint8Array(
  readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')),
).buffer;
prepareZXingModule({ overrides: { wasmBinary } });

/** Returns the text of each Code 128 barcode that ZXing finds in a PNG. */
export async function decodeBarcodes(png: Buffer): Promise<string[]> {
  const barcodes = await readBarcodes(png, { formats: ['Code128'] });
  return barcodes.map(({ text }) => text);
}
