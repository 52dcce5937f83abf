import { useState, type ReactNode } from 'react';

import type { ImportJob, ImportState } from '@/api/schema.gen';
import {
  CardList,
  EmptyState,
  FilterChips,
  StatRow,
  StatTile,
  TextLink,
} from '@/components/shared';
import type { CheckedRow, RowGroups } from '@/lib/import-rows';

import { FileRow } from './FileRow';
import { FileRowSheet } from './FileRowSheet';
import { useCsvDownloads } from './use-csv-downloads';

type RowFilter = keyof RowGroups;

const MAX_ROWS_ABOVE_LINK = 2;

const LABELS: Record<ImportState, { valid: string; failed: string; failedChip: string }> = {
  previewed: { valid: 'Ready', failed: 'With errors', failedChip: 'Errors' },
  committed: { valid: 'Imported', failed: 'Failed', failedChip: 'Failed' },
};

const EMPTY_TITLES: Record<RowFilter, string> = {
  failed: 'No rows with errors',
  valid: 'No valid rows',
  skipped: 'No skipped rows',
  all: 'No rows',
};

const getRowKey = ({ row }: CheckedRow) => String(row);

interface FileRowListProps {
  job: ImportJob;
  groups: RowGroups;
  /** Scrolls with the list, above the counts. */
  heading: ReactNode;
  /** Shown between the counts and the rows. */
  children?: ReactNode;
  onToggleRow?: (rowNumber: number) => void;
}

/** An import's counts and rows, filtered by outcome. It opens on the errors, if there are any. */
export function FileRowList({ job, groups, heading, children, onToggleRow }: FileRowListProps) {
  const failedCount = groups.failed.length;
  const [filter, setFilter] = useState<RowFilter>(failedCount > 0 ? 'failed' : 'all');
  const [openRow, setOpenRow] = useState<CheckedRow>();
  const downloads = useCsvDownloads();
  const labels = LABELS[job.state];

  const isLongList = failedCount > MAX_ROWS_ABOVE_LINK;
  const downloadLink = filter === 'failed' && failedCount > 0 && (
    <TextLink
      label={downloads.isPending ? 'Downloading…' : 'Download error list'}
      icon="download-outline"
      onPress={() => downloads.shareErrorList(job)}
    />
  );

  const header = (
    <>
      {heading}
      <StatRow>
        <StatTile label={labels.valid} value={groups.valid.length} tone="success" />
        <StatTile label="Skipped" value={groups.skipped.length} tone="neutral" />
        <StatTile
          label={labels.failed}
          value={failedCount}
          tone={failedCount > 0 ? 'danger' : 'neutral'}
        />
      </StatRow>
      {children}
      <FilterChips<RowFilter>
        label="Rows to show"
        value={filter}
        onChange={setFilter}
        options={[
          { value: 'failed', label: labels.failedChip, count: failedCount },
          { value: 'valid', label: labels.valid },
          { value: 'skipped', label: 'Skipped' },
          { value: 'all', label: 'All' },
        ]}
      />
      {isLongList && downloadLink}
    </>
  );

  return (
    <>
      <CardList
        testID="import-rows"
        items={groups[filter]}
        getKey={getRowKey}
        header={header}
        footer={!isLongList && downloadLink}
        renderItem={(row) => <FileRow row={row} onPress={setOpenRow} onToggle={onToggleRow} />}
        placeholder={
          <EmptyState
            isCompact
            illustration={filter === 'failed' ? 'approvals' : 'noMatches'}
            title={EMPTY_TITLES[filter]}
          />
        }
      />
      {openRow && (
        <FileRowSheet row={openRow} onClose={() => setOpenRow(undefined)} onToggle={onToggleRow} />
      )}
    </>
  );
}
