import { Box } from './Box';
import { Icon } from './Icon';

interface SelectionMarkProps {
  isSelected: boolean;
  type?: 'checkbox' | 'radio';
}

/** The drawn state of a checkbox or radio; the row around it carries the role. */
export function SelectionMark({ isSelected, type = 'checkbox' }: SelectionMarkProps) {
  return (
    <Box
      width={24}
      height={24}
      alignItems="center"
      justifyContent="center"
      borderRadius={type === 'radio' ? 'pill' : 's'}
      borderWidth={1.5}
      borderColor={isSelected ? 'accent' : 'outline'}
      backgroundColor={isSelected ? 'accent' : 'transparent'}
    >
      {isSelected && <Icon name="checkmark-sharp" size={17} color="onAccent" />}
    </Box>
  );
}
