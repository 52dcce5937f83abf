import { useEffect, type PropsWithChildren } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Box, type BoxProps } from './Box';
import { Card } from './Card';

const TITLE_WIDTHS = ['55%', '70%', '45%'] as const;

/** A grey block in the place of a text or picture that is loading. */
export function Skeleton(props: BoxProps) {
  return <Box height={12} borderRadius="pill" backgroundColor="skeleton" {...props} />;
}

/** Pulses the Skeletons inside it and announces them as one loading indicator. */
export function SkeletonGroup({ children }: PropsWithChildren) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.6, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={pulseStyle}>
      <Box gap="s">{children}</Box>
    </Animated.View>
  );
}

function RowSummarySkeleton({ index }: { index: number }) {
  return (
    <>
      <Skeleton width={44} height={44} marginLeft="xxs" />
      <Box flex={1} gap="s">
        <Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} height={14} />
        <Skeleton width="35%" height={10} />
      </Box>
    </>
  );
}

/** The loading state of a list of ListRows. */
export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} flexDirection="row" alignItems="center" gap="sm" padding="sm">
          <RowSummarySkeleton index={index} />
          <Skeleton width={56} height={22} borderRadius="s" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

/** The loading state of a list of ListRows that have `children` under their summary. */
export function ExpandedListSkeleton({
  rowCount,
  children,
}: PropsWithChildren<{ rowCount: number }>) {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} gap="sm" padding="sm">
          <Box flexDirection="row" alignItems="center" gap="sm">
            <RowSummarySkeleton index={index} />
          </Box>
          <Box gap="sm" padding="xxs">
            {children}
          </Box>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

/** The loading state of a screen with a Hero and DetailLists. */
export function DetailSkeleton() {
  const card = (
    <Card gap="l">
      {TITLE_WIDTHS.map((width) => (
        <Box key={width} flexDirection="row" gap="xl">
          <Skeleton width="25%" />
          <Box flex={1} alignItems="flex-end">
            <Skeleton width={width} />
          </Box>
        </Box>
      ))}
    </Card>
  );
  return (
    <SkeletonGroup>
      <Box alignItems="center" gap="sm" paddingBottom="sm">
        <Skeleton width={76} height={76} />
        <Skeleton width={170} height={24} />
        <Skeleton width={90} height={22} borderRadius="s" />
      </Box>
      {card}
      {card}
    </SkeletonGroup>
  );
}

/** The loading state of a form. */
export function FormSkeleton({ fieldCount = 4 }: { fieldCount?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: fieldCount }, (_, index) => (
        <Box key={index} gap="sm" marginBottom="sm">
          <Skeleton width="30%" />
          <Skeleton height={56} borderRadius="input" backgroundColor="raised" />
        </Box>
      ))}
    </SkeletonGroup>
  );
}
