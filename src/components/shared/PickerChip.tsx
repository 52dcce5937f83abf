import { sizes } from '@/theme/theme';

import { Box } from './Box';
import { ChipPill } from './ChipPill';
import { Icon, type IconName } from './Icon';
import { PressableBox } from './PressableBox';
import { Text } from './Text';

const MAX_LABEL_WIDTH = 200;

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
