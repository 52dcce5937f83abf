import { BadgeScanner } from '@/components/scanner/BadgeScanner';
import { WedgeInput } from '@/components/scanner/WedgeInput';
import { Banner, Button, Sheet, type BannerProps } from '@/components/shared';
import { formatNumber } from '@/lib/format-text';
import type { Occupant } from '@/lib/roster';

import { useBadgeMarking } from './use-badge-marking';

const READY_BANNER: BannerProps = {
  tone: 'neutral',
  icon: 'barcode-outline',
  title: 'Cards and visitor badges',
  message: 'Each scan marks its holder safe.',
};

interface BadgeScanProps {
  siteId: string;
  occupants: Occupant[];
}

interface BadgeScanSheetProps extends BadgeScanProps {
  isOpen: boolean;
  onClose: () => void;
  missingCount: number;
}

/** Stays open, so that an operator can scan a line of people. */
export function BadgeScanSheet({ isOpen, onClose, missingCount, ...props }: BadgeScanSheetProps) {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Scan badges"
      subtitle={`${formatNumber(missingCount)} still missing`}
      footer={<Button label="Done" variant="secondary" onPress={onClose} />}
    >
      <BadgeScan {...props} />
    </Sheet>
  );
}

function BadgeScan({ siteId, occupants }: BadgeScanProps) {
  const { handleScan, result = READY_BANNER } = useBadgeMarking(siteId, occupants);
  return (
    <>
      <WedgeInput onScan={handleScan} />
      <BadgeScanner
        prompt="Hold the badge on the line"
        fallbackMessage="Search for each name and tap it instead."
        onScan={handleScan}
      />
      <Banner {...result} />
    </>
  );
}
