import { Box, Button, Section } from '@/components/shared';
import { useIsReception } from '@/hooks/use-visitors';
import { isAwaited, type VisitorWithCode } from '@/lib/visitor-text';

import { Barcode } from './Barcode';
import { usePrintBadge, useSharePass } from './use-visitor-documents';

/** The barcode while it is of use: a pass to share before arrival, and then a badge to reprint. */
export function VisitorPassCard({ visitor }: { visitor: VisitorWithCode }) {
  const printBadge = usePrintBadge();
  const sharePass = useSharePass();
  const isBadge = useIsReception() && visitor.state === 'onSite';
  if (!isBadge && !isAwaited(visitor)) return null;

  const action = isBadge ? printBadge : sharePass;
  return (
    <Section title={isBadge ? 'Badge' : 'Pass'}>
      <Box
        paddingTop="l"
        paddingBottom="m"
        borderRadius="card"
        overflow="hidden"
        backgroundColor="white"
      >
        <Barcode badgeCode={visitor.badgeCode} />
      </Box>
      <Button
        variant="secondary"
        icon={isBadge ? 'print-outline' : 'share-outline'}
        label={isBadge ? 'Reprint badge' : 'Share pass'}
        isLoading={action.isPending}
        onPress={() => action.submit(visitor)}
      />
    </Section>
  );
}
