import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { theme } from '@/theme/theme';

import { Box } from '../Box';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { BareInput, type BareInputProps } from './BareInput';
import { FieldFrame } from './FieldFrame';
import { getInputSurface } from './input-surface';

export interface InputProps extends Omit<BareInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
  /** Shown after the text, for example "minutes". */
  unit?: string;
  /** A plain IconButton at the trailing edge. */
  accessory?: ReactNode;
}

/** A labelled text input that is not bound to a form. `secureTextEntry` adds a reveal button. */
export function Input({
  label,
  hint,
  error,
  isOptional,
  unit,
  accessory,
  secureTextEntry,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FieldFrame label={label} hint={hint} error={error} isOptional={isOptional}>
      <Box {...getInputSurface({ isFocused, isInvalid: Boolean(error) })} paddingRight="xs">
        <BareInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={secureTextEntry && !isRevealed}
          autoCapitalize={secureTextEntry ? 'none' : undefined}
          autoCorrect={Boolean(props.multiline)}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            props.multiline && styles.multiline,
            props.editable === false && styles.readOnly,
          ]}
          {...props}
        />
        {unit ? (
          <Text variant="bodySmall" color="textSecondary" marginRight="sm">
            {unit}
          </Text>
        ) : null}
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            variant="plain"
            color="textSecondary"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {accessory}
      </Box>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    paddingLeft: theme.spacing.m,
    paddingRight: theme.spacing.sm,
    paddingVertical: theme.spacing.s,
  },
  multiline: {
    minHeight: 104,
    maxHeight: 200,
    paddingTop: theme.spacing.m,
    paddingBottom: theme.spacing.m,
    textAlignVertical: 'top',
  },
  readOnly: { color: theme.colors.textSecondary },
});
