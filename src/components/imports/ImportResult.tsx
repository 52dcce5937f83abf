import { useMemo } from 'react';

import type { ImportJob } from '@/api/schema.gen';
import { Hero } from '@/components/shared';
import { allowFileNameWrap } from '@/lib/allow-wrap';
import { joinParts } from '@/lib/format-text';
import { formatDateTime } from '@/lib/format-time';
import { formatImportCount } from '@/lib/import-fields';
import { groupRows } from '@/lib/import-rows';

import { FileRowList } from './FileRowList';
import { ImportNextSteps } from './ImportNextSteps';

/** The outcome of a committed import, row by row. */
export function ImportResult({ job, hasNextSteps }: { job: ImportJob; hasNextSteps?: boolean }) {
  const groups = useMemo(() => groupRows(job), [job]);
  const hasImported = job.imported > 0;
  const byline = joinParts(job.userName, job.committedAt && formatDateTime(job.committedAt));

  const heading = (
    <Hero
      icon={hasImported ? 'checkmark' : 'close'}
      tone={hasImported ? 'success' : 'danger'}
      title={
        hasImported ? `${formatImportCount(job.kind, job.imported)} imported` : 'Nothing imported'
      }
      subtitle={`${allowFileNameWrap(job.fileName)}\n${byline}`}
    />
  );
  return (
    <FileRowList job={job} groups={groups} heading={heading}>
      {hasNextSteps && <ImportNextSteps importedRows={groups.valid} />}
    </FileRowList>
  );
}
