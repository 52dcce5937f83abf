import { sizes } from '@/theme/theme';

import { Box } from './Box';
import { PressableBox } from './PressableBox';
import { SelectionMark } from './SelectionMark';
import { Text } from './Text';

interface CheckboxProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** A checkbox whose whole row, label included, is the target. */
export function Checkbox({ label, description, value, onChange, isDisabled }: CheckboxProps) {
  return (
    <PressableBox
      role="checkbox"
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      flexDirection="row"
      alignItems="center"
      gap="sm"
      minHeight={sizes.touchTarget}
      paddingVertical="sm"
      opacity={isDisabled ? 0.4 : 1}
    >
      <SelectionMark isSelected={value} />
      <Box flex={1}>
        <Text variant="rowTitle">{label}</Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </Box>
    </PressableBox>
  );
}
