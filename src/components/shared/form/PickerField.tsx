import type { ReactNode } from 'react';

import { Box } from '../Box';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { PressableBox } from '../PressableBox';
import { Text } from '../Text';
import { FieldFrame } from './FieldFrame';
import { getInputSurface } from './input-surface';

/** The props that every field built on PickerField passes through. */
export interface PickerAppearance {
  label: string;
  placeholder?: string;
  hint?: string;
  isOptional?: boolean;
  isDisabled?: boolean;
}

interface PickerFieldProps extends PickerAppearance {
  /** The chosen value as the user reads it. */
  value?: string;
  error?: string;
  icon?: IconName;
  leading?: ReactNode;
  onPress: () => void;
  onClear?: () => void;
}

/** Looks like an input and opens a picker. Bind it to a Form with `useFormField`. */
export function PickerField({
  label,
  placeholder = 'Choose',
  hint,
  isOptional,
  isDisabled,
  value,
  error,
  icon = 'chevron-down',
  leading,
  onPress,
  onClear,
}: PickerFieldProps) {
  const isClearable = onClear !== undefined && Boolean(value) && !isDisabled;
  const valueColor = isDisabled ? 'textSecondary' : 'textPrimary';
  return (
    <FieldFrame label={label} hint={hint} error={error} isOptional={isOptional}>
      <Box {...getInputSurface({ isInvalid: Boolean(error) })}>
        <PressableBox
          aria-label={value ? `${label}: ${value}` : label}
          accessibilityHint={error ?? hint}
          disabled={isDisabled}
          onPress={() => onPress()}
          flex={1}
          alignSelf="stretch"
          flexDirection="row"
          alignItems="center"
          gap="s"
          paddingVertical="s"
          paddingLeft="m"
          paddingRight={isClearable ? 'none' : 'sm'}
        >
          {leading}
          <Text flex={1} color={value ? valueColor : 'textPlaceholder'}>
            {value || placeholder}
          </Text>
          {!isClearable && !isDisabled && <Icon name={icon} size={20} color="textSecondary" />}
        </PressableBox>
        {isClearable && (
          <IconButton
            icon="close-circle"
            label={`Clear ${label}`}
            variant="plain"
            color="textSecondary"
            onPress={onClear}
          />
        )}
      </Box>
    </FieldFrame>
  );
}
