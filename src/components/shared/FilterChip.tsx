import { formatLabelWithCount } from '@/lib/format-text';
import { sizes } from '@/theme/theme';

import { ChipPill } from './ChipPill';
import { ChipRow } from './ChipRow';
import { Icon, type IconName } from './Icon';
import { PressableBox } from './PressableBox';
import { Text } from './Text';
import type { Choice } from './types';

interface FilterChipProps {
  label: string;
  icon?: IconName;
  /** Left out for a chip that only runs a command. */
  isSelected?: boolean;
  role?: 'checkbox' | 'radio';
  onPress: () => void;
}

/** A chip that is switched on or off. */
export function FilterChip({
  label,
  icon,
  isSelected,
  role = 'checkbox',
  onPress,
}: FilterChipProps) {
  return (
    <PressableBox
      role={isSelected === undefined ? 'button' : role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap="xs"
      minWidth={sizes.touchTarget}
      minHeight={sizes.touchTarget}
      paddingHorizontal="sm"
    >
      <ChipPill isSelected={isSelected} />
      {icon && <Icon name={icon} size={16} color={isSelected ? 'accent' : 'textSecondary'} />}
      <Text variant="label" color={isSelected === false ? 'textSecondary' : 'textPrimary'}>
        {label}
      </Text>
    </PressableBox>
  );
}

interface FilterChipsProps<Value> {
  /** Names the group for screen readers. */
  label?: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

/** A scrolling row of chips of which exactly one is selected. */
export function FilterChips<Value>({
  label = 'Filter',
  options,
  value,
  onChange,
}: FilterChipsProps<Value>) {
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <FilterChip
          key={String(option.value)}
          role="radio"
          label={formatLabelWithCount(option.label, option.count)}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
