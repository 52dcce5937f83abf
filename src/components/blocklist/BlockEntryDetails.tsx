import type { BlockEntry } from '@/api/schema.gen';
import { DetailList } from '@/components/shared';
import { joinParts } from '@/lib/format-text';
import { formatDateWithYear } from '@/lib/format-time';
import type { Tone } from '@/theme/theme';

export function BlockEntryDetails({ entry, tone }: { entry: BlockEntry; tone?: Tone }) {
  return (
    <DetailList
      tone={tone}
      items={[
        { label: 'Blocked', value: entry.fullName },
        { label: 'Phone', value: entry.formattedPhone },
        { label: 'Reason', value: entry.reason },
        {
          label: 'Added by',
          value: joinParts(entry.addedByName, formatDateWithYear(entry.createdAt)),
        },
      ]}
    />
  );
}
