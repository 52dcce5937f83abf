import type { BoxProps } from '@shopify/restyle';

import { sizes, type Theme } from '@/theme/theme';

interface InputState {
  isFocused?: boolean;
  isInvalid?: boolean;
}

/** Returns the Box props of the frame that text inputs and pickers share. */
export function getInputSurface({ isFocused, isInvalid }: InputState): BoxProps<Theme> {
  const validBorderColor = isFocused ? 'accent' : 'border';
  return {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.input,
    borderRadius: 'input',
    borderWidth: 1,
    borderColor: isInvalid ? 'danger' : validBorderColor,
    backgroundColor: 'card',
  };
}
