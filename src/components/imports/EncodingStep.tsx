import type { ReactNode } from 'react';

import type { ImportSource } from '@/api/imports';
import { Button, EmptyState, ScrollScreen, useSheet } from '@/components/shared';
import type { ImportWizard } from '@/hooks/use-import-wizard';
import { allowFileNameWrap } from '@/lib/allow-wrap';

import { EncodingSheet } from './EncodingSheet';
import { RequestErrorBanner } from './RequestErrorBanner';

interface EncodingStepProps {
  header: ReactNode;
  source: ImportSource;
  wizard: ImportWizard;
}

/** Stands in for the mapping step until the file can be decoded. */
export function EncodingStep({ header, source, wizard }: EncodingStepProps) {
  const sheet = useSheet();
  const footer = (
    <>
      <RequestErrorBanner error={wizard.error} />
      <Button label="Choose the encoding" isLoading={wizard.isPending} onPress={sheet.open} />
    </>
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      <EmptyState
        illustration="import"
        title="How was this file saved?"
        message={`Lintel needs the encoding of ${allowFileNameWrap(source.file.name)} to spell every name correctly.`}
      />
      <EncodingSheet {...sheet.props} value={source.encoding} onSelect={wizard.changeEncoding} />
    </ScrollScreen>
  );
}
