import { useState, type ReactNode } from 'react';

import {
  Banner,
  Button,
  MenuGroup,
  MenuRow,
  ScrollScreen,
  StepTitle,
  SwitchRow,
  useSheet,
} from '@/components/shared';
import type { ImportWizard, MappingState } from '@/hooks/use-import-wizard';
import { allowFileNameWrap } from '@/lib/allow-wrap';
import { formatCount, joinParts } from '@/lib/format-text';
import { FIELD_LABELS, hasSplitName, listRequiredFields, setNameSplit } from '@/lib/import-fields';

import { EncodingSheet, getEncodingLabel } from './EncodingSheet';
import { MappingFields } from './MappingFields';
import { RequestErrorBanner } from './RequestErrorBanner';

interface MappingStepProps {
  header: ReactNode;
  state: MappingState;
  wizard: ImportWizard;
}

export function MappingStep({ header, state, wizard }: MappingStepProps) {
  const { source, layout, mapping } = state;
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const encodingSheet = useSheet();
  const missingLabels = listRequiredFields(source.kind, mapping)
    .filter((field) => !mapping[field])
    .map((field) => FIELD_LABELS[field].toLowerCase());

  const submitMapping = () => {
    setHasSubmitted(true);
    if (missingLabels.length === 0) void wizard.previewRows();
  };

  const footer = (
    <>
      {hasSubmitted && missingLabels.length > 0 ? (
        <Banner tone="danger" message={`Choose a column for: ${missingLabels.join(', ')}.`} />
      ) : (
        <RequestErrorBanner error={wizard.error} />
      )}
      <Button label="Check rows" isLoading={wizard.isPending} onPress={submitMapping} />
    </>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <StepTitle
        title="Match the columns"
        subtitle={joinParts(
          allowFileNameWrap(source.file.name),
          formatCount(layout.rowCount, 'row'),
        )}
      />
      <MappingFields
        kind={source.kind}
        layout={layout}
        mapping={mapping}
        showsErrors={hasSubmitted}
        isDisabled={wizard.isPending}
        onChange={wizard.changeMapping}
      />
      <MenuGroup title="File" hint="Change the encoding if accents or other letters look wrong.">
        {source.kind === 'people' && (
          <SwitchRow
            label="Name is in two columns"
            description="Joins a first and a last name"
            value={hasSplitName(mapping)}
            isDisabled={wizard.isPending}
            onChange={(isSplit) => wizard.changeMapping(setNameSplit(mapping, isSplit))}
          />
        )}
        <MenuRow
          label="Text encoding"
          value={getEncodingLabel(source.encoding)}
          hasChevron
          onPress={wizard.isPending ? undefined : encodingSheet.open}
        />
      </MenuGroup>
      <EncodingSheet
        {...encodingSheet.props}
        value={source.encoding}
        onSelect={wizard.changeEncoding}
      />
    </ScrollScreen>
  );
}
