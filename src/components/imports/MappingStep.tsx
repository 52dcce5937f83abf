import { useState, type ReactNode } from 'react';

import { getErrorMessage } from '@/api/api-error';
import { Banner, Button, ScrollScreen } from '@/components/shared';
import { isEncodingError, type ImportWizard, type MappingState } from '@/hooks/use-import-wizard';
import { formatCount, joinParts } from '@/lib/format-text';
import { FIELD_LABELS, listRequiredFields } from '@/lib/import-fields';

import { EncodingPicker } from './EncodingPicker';
import { MappingFields } from './MappingFields';
import { RequestErrorBanner } from './RequestErrorBanner';
import { StepTitle } from './StepHeader';

interface MappingStepProps {
  header: ReactNode;
  state: MappingState;
  wizard: ImportWizard;
}

export function MappingStep({
  header,
  state: { source, layout, mapping },
  wizard,
}: MappingStepProps) {
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const missingFields = listRequiredFields(source.kind, mapping).filter((field) => !mapping[field]);
  const invalidFields = hasSubmitted && layout ? missingFields : [];
  const invalidLabels = invalidFields.map((field) => FIELD_LABELS[field].toLowerCase());
  const hasEncodingError = isEncodingError(wizard.error);

  const submitMapping = () => {
    setHasSubmitted(true);
    if (missingFields.length === 0) void wizard.previewRows();
  };

  const footer = (
    <>
      {!hasEncodingError && <RequestErrorBanner error={wizard.error} />}
      {invalidLabels.length > 0 && (
        <Banner tone="danger" message={`Choose a column for: ${invalidLabels.join(', ')}.`} />
      )}
      <Button
        label="Check rows"
        isDisabled={!layout}
        isLoading={wizard.isPending}
        onPress={submitMapping}
      />
    </>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <StepTitle
        title={layout ? 'Match the columns' : 'Choose the encoding'}
        subtitle={joinParts(source.file.name, layout && formatCount(layout.rowCount, 'row'))}
      />
      {layout && (
        <MappingFields
          kind={source.kind}
          layout={layout}
          mapping={mapping}
          invalidFields={invalidFields}
          isDisabled={wizard.isPending}
          onChange={wizard.changeMapping}
        />
      )}
      <EncodingPicker
        encoding={source.encoding}
        error={hasEncodingError ? getErrorMessage(wizard.error) : undefined}
        isDisabled={wizard.isPending}
        onChange={wizard.changeEncoding}
      />
    </ScrollScreen>
  );
}
