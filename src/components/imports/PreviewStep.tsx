import type { ReactNode } from 'react';

import { ApiError } from '@/api/api-error';
import type { ImportJob } from '@/api/schema.gen';
import { Banner, Button, Screen, StepTitle } from '@/components/shared';
import type { ImportWizard } from '@/hooks/use-import-wizard';
import { usePreviewRows } from '@/hooks/use-imports';
import { allowFileNameWrap } from '@/lib/allow-wrap';
import { formatCount, joinParts } from '@/lib/format-text';
import { formatImportCount } from '@/lib/import-fields';

import { CommitProgress } from './CommitProgress';
import { FileRowList } from './FileRowList';
import { RequestErrorBanner } from './RequestErrorBanner';

interface PreviewStepProps {
  header: ReactNode;
  job: ImportJob;
  excludedRows: number[];
  wizard: ImportWizard;
}

export function PreviewStep({ header, job, excludedRows, wizard }: PreviewStepProps) {
  const { groups, isChecking } = usePreviewRows(job, excludedRows);
  const hasReadyRows = groups.valid.length > 0;
  const readyCountText = formatImportCount(job.kind, groups.valid.length);
  const isOutcomeUnknown = wizard.error instanceof ApiError && wizard.error.isNetworkError;

  const actions = (
    <>
      {isOutcomeUnknown ? (
        <Banner
          tone="danger"
          message="The server didn't answer. Check your connection and try again: no row is imported twice."
        />
      ) : (
        <RequestErrorBanner error={wizard.error} />
      )}
      <Button
        label={hasReadyRows ? `Import ${readyCountText}` : 'Nothing to import'}
        isDisabled={!hasReadyRows}
        isLoading={isChecking}
        onPress={wizard.commitRows}
      />
      <Button label="Change column mapping" variant="secondary" onPress={wizard.goBack} />
    </>
  );

  return (
    <Screen
      header={header}
      footer={
        wizard.isPending ? <CommitProgress title={`Importing ${readyCountText}…`} /> : actions
      }
    >
      <FileRowList
        job={job}
        groups={groups}
        heading={
          <StepTitle
            title="Check before importing"
            subtitle={joinParts(allowFileNameWrap(job.fileName), formatCount(job.total, 'row'))}
          />
        }
        onToggleRow={wizard.isPending ? undefined : wizard.toggleRow}
      />
    </Screen>
  );
}
