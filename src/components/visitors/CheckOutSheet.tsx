import type { ReactNode } from 'react';

import type { Visitor } from '@/api/schema.gen';
import { showWriteToast } from '@/components/offline/write-toasts';
import { ConfirmSheet, DetailList } from '@/components/shared';
import { useNow } from '@/hooks/use-now';
import { useCheckOutVisitor } from '@/hooks/use-visitor-writes';
import { formatDayAndTime } from '@/lib/format-time';

interface CheckOutSheetProps {
  visitor: Visitor;
  onClose: () => void;
  /** Another way to go on, under the details. */
  children?: ReactNode;
}

export function CheckOutSheet({ visitor, onClose, children }: CheckOutSheetProps) {
  const checkOut = useCheckOutVisitor();
  const nowMs = useNow();
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      icon="exit"
      title={`Check out ${visitor.fullName}?`}
      message="This ends their visit, and their badge stops working."
      confirmLabel="Check out"
      onConfirm={async () =>
        showWriteToast(await checkOut.submit(visitor), `${visitor.fullName} is checked out`)
      }
    >
      <DetailList
        items={[
          { label: 'Host', value: visitor.hostName },
          { label: 'On site since', value: formatDayAndTime(visitor.stateAt, nowMs) },
        ]}
      />
      {children}
    </ConfirmSheet>
  );
}
