import { Box } from './Box';

// The drawn pill is 38 points high inside its 44-point target.
const PILL_INSET = 3;

/** The surface behind a chip's content. */
export function ChipPill({ isSelected }: { isSelected?: boolean }) {
  return (
    <Box
      position="absolute"
      top={PILL_INSET}
      bottom={PILL_INSET}
      left={0}
      right={0}
      borderRadius="pill"
      borderWidth={1}
      borderColor={isSelected ? 'accent' : 'border'}
      backgroundColor={isSelected ? 'accentTint' : 'card'}
    />
  );
}
