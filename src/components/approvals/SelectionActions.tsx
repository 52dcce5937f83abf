import type { ApprovalOutcome } from '@/api/schema.gen';
import { Box, Button, FieldRow, Text, TextLink } from '@/components/shared';
import { MAX_DECISION_ITEM_COUNT } from '@/lib/approval-items';

import type { ItemSelection } from './use-item-selection';

interface SelectionActionsProps {
  selection: ItemSelection;
  onDecide: (outcome: ApprovalOutcome) => void;
}

export function SelectionActions({ selection, onDecide }: SelectionActionsProps) {
  const { selectableItems, selectedItems, selectItems } = selection;
  const selectedCount = selectedItems.length;
  const isComplete = selectedCount === Math.min(selectableItems.length, MAX_DECISION_ITEM_COUNT);

  return (
    <>
      <Box
        flexDirection="row"
        alignItems="center"
        justifyContent="space-between"
        paddingHorizontal="xxs"
      >
        <Text variant="rowTitle" aria-live="polite">
          {selectedCount} selected
        </Text>
        <TextLink
          label={isComplete ? 'Clear' : 'Select all'}
          onPress={() => selectItems(isComplete ? [] : selectableItems)}
        />
      </Box>
      <FieldRow>
        <Button
          label="Reject"
          variant="danger"
          isDisabled={selectedCount === 0}
          onPress={() => onDecide('rejected')}
        />
        <Button
          label="Approve"
          isDisabled={selectedCount === 0}
          onPress={() => onDecide('approved')}
        />
      </FieldRow>
    </>
  );
}
