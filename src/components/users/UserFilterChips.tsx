import type { UserStatus } from '@/api/schema.gen';
import type { UserFilter } from '@/api/users';
import { ChipRow, FilterChip, OptionSheet, PickerChip, useSheet } from '@/components/shared';
import { ROLE_LABELS } from '@/lib/roles';

import { ROLE_OPTIONS, USER_STATUS_LABELS } from './user-appearance';

const STATUSES: UserStatus[] = ['active', 'invited', 'deactivated'];

interface UserFilterChipsProps {
  filter: UserFilter;
  onChange: (filter: UserFilter) => void;
}

export function UserFilterChips({ filter, onChange }: UserFilterChipsProps) {
  const roleSheet = useSheet();
  const toggleStatus = (status: UserStatus) =>
    onChange({ ...filter, status: status === filter.status ? undefined : status });

  return (
    <>
      <ChipRow>
        <PickerChip
          label="Role"
          value={filter.role && ROLE_LABELS[filter.role]}
          onPress={roleSheet.open}
          onClear={() => onChange({ ...filter, role: undefined })}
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
      <OptionSheet
        {...roleSheet.props}
        title="Role"
        options={ROLE_OPTIONS}
        value={filter.role}
        onSelect={(role) => onChange({ ...filter, role })}
      />
    </>
  );
}
