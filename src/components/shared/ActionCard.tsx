import { Box } from './Box';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useHasRoomForPicture } from './use-is-large-text';

interface ActionCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** The solid amber card for the main action of a list screen. */
export function ActionCard({ icon, title, subtitle, onPress }: ActionCardProps) {
  const hasRoomForPicture = useHasRoomForPicture();
  return (
    <Card
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      gap="sm"
      backgroundColor="accent"
      borderColor="accent"
    >
      {hasRoomForPicture && <Icon name={icon} size={30} color="onAccent" />}
      <Box flex={1} gap="xxs">
        <Text variant="subheading" color="onAccent">
          {title}
        </Text>
        <Text variant="caption" color="onAccent">
          {subtitle}
        </Text>
      </Box>
      <Icon name="chevron-forward" size={20} color="onAccent" />
    </Card>
  );
}
