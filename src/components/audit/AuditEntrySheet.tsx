import type { AuditEntry } from '@/api/schema.gen';
import { Box, Card, DetailList, Icon, Section, Sheet, Text } from '@/components/shared';
import { formatDateWithYear, formatTimeWithSeconds } from '@/lib/format-time';

import { describeAuditAction, getActorName, listAuditFields, type AuditField } from './audit-text';

interface AuditEntrySheetProps {
  entry: AuditEntry;
  onClose: () => void;
  /** Undefined while the log shows only this record already. */
  onShowRecord?: () => void;
}

/** Who did what and when, with the values before and after. */
export function AuditEntrySheet({ entry, onClose, onShowRecord }: AuditEntrySheetProps) {
  const fields = listAuditFields(entry);
  const changedFields = fields.filter(({ value }) => value === undefined);

  return (
    <Sheet isOpen onClose={onClose} title={describeAuditAction(entry)} subtitle={entry.entityName}>
      <DetailList
        items={[
          { label: 'By', value: getActorName(entry) },
          {
            label: 'When',
            value: `${formatDateWithYear(entry.at)}, ${formatTimeWithSeconds(entry.at)}`,
          },
          { label: 'Where', value: entry.siteName },
          { label: 'History', value: onShowRecord && 'All its changes', onPress: onShowRecord },
        ]}
      />
      {changedFields.length > 0 && (
        <Section title="What changed">
          <Card gap="m">
            {changedFields.map((field) => (
              <FieldChange key={field.label} {...field} />
            ))}
          </Card>
        </Section>
      )}
      {fields.length > changedFields.length && (
        <Section title={changedFields.length > 0 ? 'Unchanged' : 'Details'}>
          <DetailList items={fields.map(({ label, value }) => ({ label, value }))} />
        </Section>
      )}
    </Sheet>
  );
}

function FieldChange({ label, removed, added }: AuditField) {
  return (
    <Box accessible gap="xs">
      <Text variant="bodySmall" color="textSecondary">
        {label}
      </Text>
      {removed ? <ChangedValue text={removed} isAdded={false} /> : null}
      {added ? <ChangedValue text={added} isAdded /> : null}
    </Box>
  );
}

function ChangedValue({ text, isAdded }: { text: string; isAdded: boolean }) {
  const tone = isAdded ? 'success' : 'danger';
  return (
    <Box flexDirection="row" gap="s" padding="s" borderRadius="s" backgroundColor={`${tone}Tint`}>
      <Box role="img" aria-label={isAdded ? 'After' : 'Before'}>
        <Icon name={isAdded ? 'checkmark' : 'close'} size={18} color={tone} />
      </Box>
      <Text
        variant="label"
        color={isAdded ? 'textPrimary' : 'textSecondary'}
        textDecorationLine={isAdded ? 'none' : 'line-through'}
        flex={1}
      >
        {text}
      </Text>
    </Box>
  );
}
