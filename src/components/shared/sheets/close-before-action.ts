import type { EmptyStateProps } from '../EmptyState';

/** Adapts an empty state to a sheet, which would otherwise cover the screen that the action opens. */
export function closeBeforeAction(state: EmptyStateProps, closeSheet: () => void): EmptyStateProps {
  const { action } = state;
  if (!action) return state;
  const onPress = () => {
    closeSheet();
    action.onPress();
  };
  return { ...state, action: { ...action, onPress } };
}
