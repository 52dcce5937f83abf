import { Icon, IconBadge, PressableBox, Text, useSheet } from '@/components/shared';
import { useSelectedSite } from '@/hooks/use-selected-site';
import { useProfile } from '@/hooks/use-session';
import { sizes } from '@/theme/theme';

import { SiteSheet } from './SiteSheet';

/** A pill with the selected site, or the organisation if it has none. It opens the site sheet. */
export function SiteSelector() {
  const { organisation, sites } = useProfile();
  const name = useSelectedSite()?.name ?? organisation.name;
  const sheet = useSheet();
  const hasChoice = sites.length > 1;

  return (
    <>
      <PressableBox
        role={hasChoice ? 'button' : 'heading'}
        aria-label={hasChoice ? `${name}, change site` : undefined}
        disabled={!hasChoice}
        onPress={sheet.open}
        flexDirection="row"
        alignItems="center"
        alignSelf="flex-start"
        gap="s"
        maxWidth="100%"
        minHeight={sizes.touchTarget}
        paddingLeft="xs"
        paddingRight="m"
        borderRadius="pill"
        borderWidth={1}
        borderColor="border"
        backgroundColor="card"
      >
        <IconBadge icon="business" size={34} />
        <Text variant="rowTitle" flexShrink={1} numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {name}
        </Text>
        {hasChoice && <Icon name="chevron-down" size={16} />}
      </PressableBox>
      <SiteSheet {...sheet.props} />
    </>
  );
}
