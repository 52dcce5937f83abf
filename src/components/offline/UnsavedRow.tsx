import type { ReactNode } from 'react';

import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { RowOverrideContext } from '@/components/shared/row-override';
import { Sheet } from '@/components/shared/sheets/Sheet';
import { useSheet } from '@/components/shared/sheets/use-sheet';
import { usePendingWrites } from '@/hooks/use-pending-writes';
import { useRuntime } from '@/runtime/context';
import { dismissRefusals, isUnsavedCreation } from '@/store/write-queue';

import { getWriteTag } from './WriteStatusTag';

/**
 * Wraps the ListRow of a record whose creation was refused or failed. The record does not exist, so
 * a press opens the server's message in place of the row's own actions.
 */
export function UnsavedRow({ entityId, children }: { entityId: string; children: ReactNode }) {
  const { writeSender } = useRuntime();
  const sheet = useSheet();
  const [write] = usePendingWrites(
    (candidate) => candidate.entityId === entityId && isUnsavedCreation(candidate),
  );
  if (!write) return null;

  return (
    <>
      <RowOverrideContext value={{ tag: getWriteTag(write), onPress: sheet.open }}>
        {children}
      </RowOverrideContext>
      <Sheet {...sheet.props} title="Not saved" subtitle={write.label}>
        <Banner tone="danger" message={write.errorMessage} />
        {write.state === 'refused' ? (
          <Button label="Dismiss" onPress={() => dismissRefusals(entityId)} />
        ) : (
          <Button label="Send again" onPress={() => writeSender.resend(write)} />
        )}
      </Sheet>
    </>
  );
}

interface UnsavedRowsProps<Row> {
  rows: readonly Row[];
  renderRow: (row: Row) => ReactNode;
}

/** The `unsavedRows` of a short list. A PagedList takes them as a prop. */
export function UnsavedRows<Row extends { id: string }>({
  rows,
  renderRow,
}: UnsavedRowsProps<Row>) {
  return rows.map((row) => (
    <UnsavedRow key={row.id} entityId={row.id}>
      {renderRow(row)}
    </UnsavedRow>
  ));
}
