import { Box } from '../Box';
import { MenuRow, type MenuRowProps } from '../Menu';
import { Sheet, type SheetProps } from './Sheet';

interface SheetAction extends Pick<
  MenuRowProps,
  'label' | 'description' | 'icon' | 'tone' | 'isDestructive'
> {
  onPress: () => void;
}

interface ActionSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'subtitle'> {
  /** False entries are skipped, so that an action can be conditional. */
  actions: (SheetAction | false | undefined)[];
}

/** A menu of commands; it closes when one is chosen. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const runAction = (action: SheetAction) => {
    sheetProps.onClose();
    action.onPress();
  };

  return (
    <Sheet {...sheetProps}>
      <Box>
        {actions.map(
          (action) =>
            action && (
              <MenuRow
                key={action.label}
                {...action}
                hasChevron={false}
                onPress={() => runAction(action)}
              />
            ),
        )}
      </Box>
    </Sheet>
  );
}
