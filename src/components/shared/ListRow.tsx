import { useContext, type ReactNode } from 'react';

import { sizes, type Color } from '@/theme/theme';

import { Box, type BoxProps } from './Box';
import { Card } from './Card';
import { Icon } from './Icon';
import { PressableBox } from './PressableBox';
import { RowOverrideContext } from './row-override';
import { SelectionMark } from './SelectionMark';
import { Tag, type TagProps } from './Tag';
import { Text } from './Text';
import { useHasRoomForPicture, useIsLargeText, useScaledWindowWidth } from './use-is-large-text';

// The window width that each character of the title and tag needs for them to sit side by side.
const WIDTH_PER_CHARACTER = 10;
// The window width that each character of a tag needs for it to fit the trailing column unwrapped.
const WIDTH_PER_TAG_CHARACTER = 21.5;
const STATUS_BESIDE_TEXT: BoxProps = { alignItems: 'flex-end', gap: 'xs', maxWidth: '44%' };
const STATUS_BELOW_TEXT: BoxProps = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  columnGap: 's',
  rowGap: 'xs',
  marginTop: 'xs',
};

export interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleColor?: Color;
  /** Truncates the subtitle, for text such as an e-mail address that has no place to wrap. */
  subtitleLineCount?: number;
  /** An Avatar or IconBadge. */
  leading?: ReactNode;
  /** The trailing column shows `value` (bold), `tag`, `trailing` and `meta`, in that order. */
  value?: string;
  tag?: TagProps;
  trailing?: ReactNode;
  meta?: string;
  hasChevron?: boolean;
  /** A control with its own press target, outside the row's. */
  accessory?: ReactNode;
  /** When defined, the row is a checkbox. */
  isSelected?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  testID?: string;
  /** Extra content under the row, inside its press target. */
  children?: ReactNode;
  /** Buttons under the row, outside its press target. */
  footer?: ReactNode;
}

/** One card in a list: leading picture, title and subtitle, then status at the trailing edge. */
export function ListRow(props: ListRowProps) {
  const override = useContext(RowOverrideContext);
  if (!override) return <RowCard {...props} />;
  const { leading, title, subtitle, subtitleLineCount, value, testID } = props;
  return (
    <RowCard {...{ leading, title, subtitle, subtitleLineCount, value, testID }} {...override} />
  );
}

function RowCard({
  accessory,
  footer,
  onPress,
  onLongPress,
  testID,
  children,
  ...summary
}: ListRowProps) {
  const { isSelected } = summary;
  const layout = { flex: 1, gap: 's', padding: 'sm' } as const;
  return (
    <Card testID={testID} padding="none" borderColor={isSelected ? 'accent' : 'raised'}>
      <Box flexDirection="row" alignItems="center">
        {onPress ? (
          <PressableBox
            {...layout}
            role={isSelected === undefined ? 'button' : 'checkbox'}
            aria-checked={isSelected}
            onPress={() => onPress()}
            onLongPress={onLongPress}
          >
            <RowSummary {...summary} />
            {children}
          </PressableBox>
        ) : (
          <Box {...layout} accessible={!children}>
            <RowSummary {...summary} />
            {children}
          </Box>
        )}
        {accessory ? <Box paddingRight="sm">{accessory}</Box> : null}
      </Box>
      {footer ? (
        <Box paddingHorizontal="sm" paddingBottom="sm">
          {footer}
        </Box>
      ) : null}
    </Card>
  );
}

function RowSummary({
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  subtitleLineCount,
  leading,
  value,
  tag,
  trailing,
  meta,
  hasChevron,
  isSelected,
}: ListRowProps) {
  const hasRoomForPicture = useHasRoomForPicture();
  const scaledWidth = useScaledWindowWidth();
  const tagLength = tag?.label.length ?? 0;
  const isCrowded =
    (title.length + tagLength) * WIDTH_PER_CHARACTER >= scaledWidth ||
    tagLength * WIDTH_PER_TAG_CHARACTER >= scaledWidth;
  const isLargeText = useIsLargeText();
  const isStacked = isLargeText || isCrowded;
  const status = Boolean(value || tag || trailing || meta) && (
    <Box {...(isStacked ? STATUS_BELOW_TEXT : STATUS_BESIDE_TEXT)}>
      {value ? <Text variant="rowTitle">{value}</Text> : null}
      {tag && <Tag {...tag} />}
      {trailing}
      {meta ? <Text variant="caption">{meta}</Text> : null}
    </Box>
  );

  return (
    <Box
      flexDirection="row"
      alignItems="center"
      gap="sm"
      minHeight={sizes.touchTarget}
      paddingHorizontal="xxs"
    >
      {hasRoomForPicture && leading}
      <Box flex={1} gap="xxs">
        <Text variant="rowTitle">{title}</Text>
        {subtitle ? (
          <Text
            variant="caption"
            color={subtitleColor}
            numberOfLines={isLargeText ? undefined : subtitleLineCount}
          >
            {subtitle}
          </Text>
        ) : null}
        {isStacked && status}
      </Box>
      {!isStacked && status}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
      {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
    </Box>
  );
}
