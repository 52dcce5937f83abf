import type { UserStatus } from '@/api/schema.gen';
import type { UserFilter } from '@/api/users';
import { ChipRow, FilterChip, OptionChip } from '@/components/shared';

import { ROLE_OPTIONS, USER_STATUS_LABELS } from './user-appearance';

const STATUSES: UserStatus[] = ['active', 'invited', 'deactivated'];

interface UserFilterChipsProps {
  filter: UserFilter;
  onChange: (filter: UserFilter) => void;
}

export function UserFilterChips({ filter, onChange }: UserFilterChipsProps) {
  const toggleStatus = (status: UserStatus) =>
    onChange({ ...filter, status: status === filter.status ? undefined : status });

  return (
    <ChipRow>
      <OptionChip
        label="Role"
        options={ROLE_OPTIONS}
        value={filter.role}
        onChange={(role) => onChange({ ...filter, role })}
      />
      {STATUSES.map((status) => (
        <FilterChip
          key={status}
          label={USER_STATUS_LABELS[status]}
          isSelected={status === filter.status}
          onPress={() => toggleStatus(status)}
        />
      ))}
    </ChipRow>
  );
}
