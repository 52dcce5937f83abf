import { useState } from 'react';

import { ApiError } from '@/api/api-error';
import {
  commitImport,
  previewImport,
  readImportColumns,
  type ColumnMapping,
  type ImportSource,
} from '@/api/imports';
import type { ImportJob, ImportKind, ImportLayout } from '@/api/schema.gen';
import { hasAllColumns } from '@/lib/import-fields';
import { toggleValue } from '@/lib/toggle-value';
import { useDeviceServices } from '@/services/context';

import { useOnlineWrite } from './use-write';

const MAX_FILE_BYTES = 5 * 1024 * 1024;
// Android reports many different types for a CSV file, and the server explains a wrong format.
const ANY_MIME_TYPE = ['*/*'];

export interface MappingState {
  source: ImportSource;
  layout: ImportLayout;
  mapping: ColumnMapping;
  excludedRows: number[];
}

type WizardState =
  | { step: 'file' }
  | { step: 'encoding'; source: ImportSource }
  | ({ step: 'mapping' } & MappingState)
  | ({ step: 'preview'; job: ImportJob } & MappingState)
  | { step: 'result'; job: ImportJob };

function checkFileSize({ file }: ImportSource) {
  if ((file.size ?? 0) <= MAX_FILE_BYTES) return;
  throw new ApiError({
    status: 413,
    code: 'tooLarge',
    message:
      "This file is too large: the limit is 5 MB. Delete the columns you don't need, or split it.",
  });
}

function isEncodingError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'invalidEncoding';
}

/** Holds the steps of one import. An action that fails stays on its step and sets `error`. */
export function useImportWizard(kind: ImportKind) {
  const { files, haptics } = useDeviceServices();
  const [state, setState] = useState<WizardState>({ step: 'file' });
  const [error, setError] = useState<unknown>();
  const readColumns = useOnlineWrite([], readImportColumns);
  const preview = useOnlineWrite([], previewImport);
  const commit = useOnlineWrite(['imports', 'people'], commitImport);
  const isPending = readColumns.isPending || preview.isPending || commit.isPending;

  async function runAction(action: () => Promise<void>) {
    setError(undefined);
    try {
      await action();
    } catch (actionError) {
      setError(actionError);
    }
  }

  async function readSource(source: ImportSource) {
    checkFileSize(source);
    try {
      const layout = await readColumns.submit(source);
      // A change of encoding keeps the user's mapping, unless it changes the column names too.
      const keepsMapping = state.step === 'mapping' && hasAllColumns(layout, state.mapping);
      const mapping = keepsMapping ? state.mapping : layout.suggestedMapping;
      setState({ step: 'mapping', source, layout, mapping, excludedRows: [] });
    } catch (readError) {
      if (isEncodingError(readError)) setState({ step: 'encoding', source });
      throw readError;
    }
  }

  return {
    state,
    error,
    isPending,

    pickFile: () =>
      runAction(async () => {
        const file = await files.pickDocument(ANY_MIME_TYPE);
        if (file) await readSource({ kind, file, encoding: 'utf-8' });
      }),

    changeEncoding: (encoding: string) =>
      runAction(async () => {
        if ('source' in state) await readSource({ ...state.source, encoding });
      }),

    changeMapping(mapping: ColumnMapping) {
      if (state.step === 'mapping') setState({ ...state, mapping });
    },

    previewRows: () =>
      runAction(async () => {
        if (state.step !== 'mapping') return;
        const job = await preview.submit(state.source, state.mapping);
        setState({ ...state, step: 'preview', job });
      }),

    toggleRow(rowNumber: number) {
      if (state.step !== 'preview') return;
      setState({ ...state, excludedRows: toggleValue(state.excludedRows, rowNumber) });
    },

    commitRows: () =>
      runAction(async () => {
        if (state.step !== 'preview') return;
        const result = await commit.submit(state.job.id, state.excludedRows);
        haptics.playFeedback(result.failed > 0 ? 'warning' : 'success');
        setState({ step: 'result', job: { ...result, rows: state.job.rows } });
      }),

    goBack() {
      if (isPending) return;
      setError(undefined);
      setState(state.step === 'preview' ? { ...state, step: 'mapping' } : { step: 'file' });
    },
  };
}

export type ImportWizard = ReturnType<typeof useImportWizard>;
