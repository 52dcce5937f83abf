import { createContext } from 'react';

import type { TagProps } from './Tag';

export interface RowOverride {
  tag: TagProps;
  onPress: () => void;
}

/** Replaces the status and every action of the ListRow inside it. */
export const RowOverrideContext = createContext<RowOverride | undefined>(undefined);
