import { createBox } from '@shopify/restyle';
import type { ComponentProps } from 'react';

import type { Theme } from '@/theme/theme';

/** A view whose layout, spacing and colour props take theme tokens. */
export const Box = createBox<Theme>();

export type BoxProps = ComponentProps<typeof Box>;
