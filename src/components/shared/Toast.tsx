import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { theme, type Tone } from '@/theme/theme';

import { Box } from './Box';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { PressableBox } from './PressableBox';
import { Text } from './Text';
import { TONE_ICONS } from './tone-icons';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

export interface ToastOptions {
  title: string;
  message?: string;
  /** Defaults to `success`. */
  tone?: Tone;
  icon?: IconName;
  onPress?: () => void;
}

/** Shows and announces a result at the top of the screen. Errors and links stay longer. */
export function showToast(options: ToastOptions): void {
  const { title, message, tone, onPress } = options;
  Toast.show({
    type: 'card',
    props: options,
    visibilityTime: onPress || tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
}

const toastConfig: ToastConfig = { card: (params) => <ToastCard {...params} /> };

/** Displays the toasts of `showToast`. Mount it once, after everything that it should cover. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={insets.top + theme.spacing.s} />;
}

function ToastCard({ props, isVisible, hide }: ToastConfigParams<ToastOptions>) {
  const { title, message, tone = 'success', icon = TONE_ICONS[tone], onPress } = props;

  const handlePress = () => {
    hide();
    onPress?.();
  };

  return (
    <Box aria-hidden={!isVisible} width="100%" maxWidth={480} paddingHorizontal="m">
      <PressableBox
        disabled={!isVisible}
        onPress={handlePress}
        flexDirection="row"
        alignItems="center"
        gap="sm"
        padding="sm"
        borderRadius="card"
        borderWidth={1}
        backgroundColor="raised"
        borderColor="border"
      >
        <IconBadge icon={icon} tone={tone} size={40} />
        <Box flex={1}>
          <Text variant="rowTitle">{title}</Text>
          {message ? <Text variant="caption">{message}</Text> : null}
        </Box>
        {onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />}
      </PressableBox>
    </Box>
  );
}
