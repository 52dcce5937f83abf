import type { ReactNode } from 'react';

import { sizes } from '@/theme/theme';

import { Box } from '../Box';
import { PressableBox } from '../PressableBox';
import { SelectionMark } from '../SelectionMark';
import { Text } from '../Text';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  /** An Avatar or IconBadge of size 36. */
  leading?: ReactNode;
  isDisabled?: boolean;
}

interface OptionRowProps extends Omit<Option<unknown>, 'value'> {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

/** One choice in a picker. */
export function OptionRow({
  label,
  description,
  leading,
  isDisabled,
  role = 'radio',
  isSelected,
  onPress,
}: OptionRowProps) {
  return (
    <PressableBox
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      flexDirection="row"
      alignItems="center"
      gap="sm"
      minHeight={sizes.input}
      paddingHorizontal="m"
      paddingVertical="s"
      borderRadius="input"
      borderWidth={1}
      borderColor={isSelected ? 'accentBorder' : 'raised'}
      backgroundColor={isSelected ? 'accentTint' : 'raised'}
      opacity={isDisabled ? 0.5 : 1}
    >
      {leading}
      <Box flex={1}>
        <Text variant="rowTitle">{label}</Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </Box>
      <SelectionMark type={role} isSelected={isSelected} />
    </PressableBox>
  );
}
