import { File } from 'expo-file-system';
import * as Print from 'expo-print';

import type { PrinterService } from '../types';
import { createExportFile } from './files';

function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const printer: PrinterService = {
  async printHtml({ html, pageSize }) {
    try {
      await Print.printAsync({ html, ...pageSize });
      return 'submitted';
    } catch (error) {
      if (isPrintCancellation(error)) return 'cancelled';
      throw error;
    }
  },

  async createPdf({ html, pageSize, name }) {
    const { uri } = await Print.printToFileAsync({ html, ...pageSize });
    // The share sheet shows the file's name, which expo-print makes a UUID.
    const destination = createExportFile(name);
    await new File(uri).move(destination, { overwrite: true });
    return { uri: destination.uri, name, type: 'application/pdf' };
  },
};
