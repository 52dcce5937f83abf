import type { AttendanceDayDetail } from '@/api/schema.gen';
import { Box, MenuGroup, Section, Tag, Text } from '@/components/shared';
import { formatDuration } from '@/lib/format-time';

import { OVERTIME_APPEARANCE } from './day-appearance';
import { explainFigures } from './explain-figures';

export function FigureExplanations({ detail }: { detail: AttendanceDayDetail }) {
  const { overtimeState } = detail.day;
  return (
    <Section title="How it adds up">
      <MenuGroup
        hint={
          detail.shift
            ? undefined
            : 'Without a shift, there are no late, early or overtime minutes.'
        }
      >
        {explainFigures(detail).map(({ label, minutes, text }) => (
          <Box key={label} accessible gap="xxs" paddingVertical="sm">
            <Box flexDirection="row" flexWrap="wrap" alignItems="center" columnGap="s">
              <Text variant="rowTitle" flexGrow={1}>
                {label}
              </Text>
              {label === 'Overtime' && overtimeState && (
                <Tag {...OVERTIME_APPEARANCE[overtimeState]} />
              )}
              <Text variant="rowTitle" color={minutes > 0 ? 'textPrimary' : 'textSecondary'}>
                {minutes > 0 ? formatDuration(minutes) : '–'}
              </Text>
            </Box>
            <Text variant="caption">{text}</Text>
          </Box>
        ))}
      </MenuGroup>
    </Section>
  );
}
