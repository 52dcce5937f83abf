import { Avatar, ListRow } from '@/components/shared';

interface AssignmentRowProps {
  fullName: string;
  employeeCode: string;
  /** Undefined when the person was skipped. */
  cardNumber?: string;
  conflict?: string;
}

export function AssignmentRow({
  fullName,
  employeeCode,
  cardNumber,
  conflict,
}: AssignmentRowProps) {
  return (
    <ListRow
      leading={<Avatar name={fullName} />}
      title={fullName}
      subtitle={conflict ?? employeeCode}
      subtitleColor={conflict ? 'danger' : undefined}
      value={cardNumber}
      tag={cardNumber ? undefined : { label: 'Skipped', tone: 'neutral' }}
    />
  );
}
