import type { IconName } from './Icon';

/** A labelled command that a component renders as a button or link. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

/** One choice of a segmented control or a row of filter chips. */
export interface Choice<Value> {
  value: Value;
  label: string;
  count?: number;
}
