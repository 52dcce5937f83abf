import { Box } from '@/components/shared/Box';
import { Icon, type IconName } from '@/components/shared/Icon';
import { PressableBox } from '@/components/shared/PressableBox';
import { Text } from '@/components/shared/Text';
import { useHasRoomForPicture } from '@/components/shared/use-is-large-text';
import { sizes, type Tone } from '@/theme/theme';

interface AppStripProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  onPress: () => void;
}

/** A solid notice for a feature's `strips`, which stay above every screen. */
export function AppStrip({ icon, title, message, tone = 'danger', onPress }: AppStripProps) {
  const hasRoomForIcons = useHasRoomForPicture();
  return (
    <Box role="alert" paddingHorizontal="m" paddingTop="xs">
      <PressableBox
        onPress={() => onPress()}
        flexDirection="row"
        alignItems="center"
        gap="sm"
        minHeight={sizes.touchTarget}
        paddingHorizontal="sm"
        paddingVertical="s"
        borderRadius="input"
        backgroundColor={tone}
      >
        {hasRoomForIcons && <Icon name={icon} size={20} color="black" />}
        <Box flex={1} gap="xxs">
          <Text variant="rowTitle" color="black" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          {message ? (
            <Text variant="caption" color="black" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {message}
            </Text>
          ) : null}
        </Box>
        {hasRoomForIcons && <Icon name="chevron-forward" size={18} color="black" />}
      </PressableBox>
    </Box>
  );
}
