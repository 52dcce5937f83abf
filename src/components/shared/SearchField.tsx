import { useState } from 'react';

import { Box } from './Box';
import { BareInput, type BareInputProps } from './form/BareInput';
import { getInputSurface } from './form/input-surface';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Omit<BareInputProps, 'onFocus' | 'onBlur'> {
  value: string;
  onChangeText: (text: string) => void;
}

/** A search input with a clear button; `placeholder` is also its screen-reader label. */
export function SearchField({ placeholder = 'Search', ...props }: SearchFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Box {...getInputSurface({ isFocused })} minHeight={48} gap="s" paddingLeft="sm">
      <Icon name="search" size={20} color="textSecondary" />
      <BareInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        // A placeholder cannot wrap, so a larger one would be clipped.
        maxFontSizeMultiplier={1.3}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear"
          variant="plain"
          color="textSecondary"
          onPress={() => props.onChangeText('')}
        />
      )}
    </Box>
  );
}
