import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { getErrorMessage } from '@/api/api-error';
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

let latestToast: ToastOptions | undefined;

/** Shows and announces a result at the top of the screen. Errors and links stay longer. */
export function showToast(options: ToastOptions): void {
  const { title, message } = options;
  latestToast = options;
  Toast.show({
    type: 'card',
    props: options,
    visibilityTime: needsAttention(options) ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
}

export function showErrorToast(error: unknown): void {
  showToast({ tone: 'danger', title: getErrorMessage(error) });
}

/** Hides the toast that `options` showed, unless another has replaced it. */
export function hideToast(options: ToastOptions): void {
  if (options === latestToast) Toast.hide();
}

function needsAttention({ tone, onPress }: ToastOptions): boolean {
  return tone === 'danger' || onPress !== undefined;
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

  // A plain confirmation lets touches through, so that it never delays the next action.
  const isPressable = isVisible && needsAttention(props);

  return (
    <Box
      aria-hidden={!isVisible}
      maxWidth="92%"
      style={{ pointerEvents: isPressable ? 'auto' : 'none' }}
    >
      <PressableBox
        role={isPressable ? 'button' : 'status'}
        tabIndex={isPressable ? 0 : -1}
        onPress={handlePress}
        flexDirection="row"
        alignItems="center"
        gap="s"
        padding="s"
        paddingRight="m"
        borderRadius="sheet"
        borderWidth={1}
        backgroundColor="control"
        borderColor={`${tone}Border`}
      >
        <IconBadge icon={icon} tone={tone} size={36} />
        <Box flexShrink={1} paddingHorizontal="xxs">
          <Text variant="rowTitle">{title}</Text>
          {message ? <Text variant="caption">{message}</Text> : null}
        </Box>
        {onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />}
      </PressableBox>
    </Box>
  );
}
