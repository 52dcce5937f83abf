import type { PropsWithChildren } from 'react';
import { ScrollView, type AccessibilityProps } from 'react-native';

import { formatLabelWithCount } from '@/lib/format-text';
import { sizes } from '@/theme/theme';

import { Box } from './Box';
import { Icon, type IconName } from './Icon';
import { PressableBox } from './PressableBox';
import { Text } from './Text';
import type { Choice } from './types';

// The drawn pill is 38 points high inside its 44-point target.
const PILL_INSET = 3;
const MAX_LABEL_WIDTH = 200;

/** A horizontally scrolling row of chips that reaches the screen's edges. */
export function ChipRow({
  children,
  ...accessibilityProps
}: PropsWithChildren<AccessibilityProps>) {
  return (
    <Box marginHorizontal="bleed">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <Box {...accessibilityProps} flexDirection="row" gap="s" paddingHorizontal="m">
          {children}
        </Box>
      </ScrollView>
    </Box>
  );
}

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

interface PickerChipProps {
  label: string;
  /** The chosen value, shown in place of `label`. */
  value?: string;
  icon?: IconName;
  onPress: () => void;
  onClear?: () => void;
}

/** A chip that opens a picker, then shows the chosen value with a button to clear it. */
export function PickerChip({ label, value, icon, onPress, onClear }: PickerChipProps) {
  const isClearable = Boolean(value && onClear);
  return (
    <Box flexDirection="row">
      <ChipPill isSelected={Boolean(value)} />
      <PressableBox
        aria-label={value ? `${label}: ${value}` : label}
        onPress={() => onPress()}
        flexDirection="row"
        alignItems="center"
        gap="xs"
        minWidth={sizes.touchTarget}
        minHeight={sizes.touchTarget}
        paddingLeft="sm"
        paddingRight={isClearable ? 'none' : 'sm'}
      >
        {icon && <Icon name={icon} size={16} color={value ? 'accent' : 'textSecondary'} />}
        <Text
          variant="label"
          color={value ? 'textPrimary' : 'textSecondary'}
          numberOfLines={1}
          maxWidth={MAX_LABEL_WIDTH}
          marginLeft="xxs"
        >
          {value || label}
        </Text>
        {!isClearable && <Icon name="chevron-down" size={14} color="textSecondary" />}
      </PressableBox>
      {isClearable && (
        <PressableBox
          aria-label={`Clear ${label}`}
          onPress={() => onClear?.()}
          width={sizes.touchTarget}
          alignItems="center"
          justifyContent="center"
        >
          <Icon name="close-circle" size={18} color="textSecondary" />
        </PressableBox>
      )}
    </Box>
  );
}

function ChipPill({ isSelected }: { isSelected?: boolean }) {
  return (
    <Box
      position="absolute"
      top={PILL_INSET}
      bottom={PILL_INSET}
      left={0}
      right={0}
      borderRadius="pill"
      borderWidth={1}
      borderColor={isSelected ? 'accent' : 'border'}
      backgroundColor={isSelected ? 'accentTint' : 'card'}
    />
  );
}
