import { useState } from 'react';

import type { ReportSeries, ReportSiteFigures } from '@/api/schema.gen';
import {
  Box,
  DetailList,
  Icon,
  MenuGroup,
  PressableBox,
  Section,
  Sheet,
  Text,
} from '@/components/shared';
import { joinParts } from '@/lib/format-text';

import { formatFigure, sumValues } from './report-text';

const PREVIEW_FIGURE_COUNT = 3;

interface SiteComparisonProps {
  sites: ReportSiteFigures[];
  series: ReportSeries[];
}

/** One stacked bar for each site, on a common scale. A site opens all its figures. */
export function SiteComparison({ sites, series }: SiteComparisonProps) {
  const [openSite, setOpenSite] = useState<ReportSiteFigures>();
  const maxTotal = Math.max(1, ...sites.map((site) => sumValues(site.values)));

  return (
    <Section title="By site">
      <MenuGroup>
        {sites.map((site) => (
          <PressableBox
            key={site.siteId}
            gap="s"
            paddingVertical="sm"
            onPress={() => setOpenSite(site)}
          >
            <Box flexDirection="row" alignItems="center" gap="s">
              <Text variant="rowTitle" flex={1}>
                {site.siteName}
              </Text>
              <Icon name="chevron-forward" size={18} color="textSecondary" />
            </Box>
            <Box
              flexDirection="row"
              height={6}
              borderRadius="pill"
              backgroundColor="border"
              overflow="hidden"
            >
              {site.values.map((value, index) => (
                <Box
                  key={index}
                  width={`${(value / maxTotal) * 100}%`}
                  backgroundColor={series[index]?.tone}
                />
              ))}
            </Box>
            <Text variant="caption">{describeSite(site)}</Text>
          </PressableBox>
        ))}
      </MenuGroup>
      {openSite && (
        <Sheet isOpen title={openSite.siteName} onClose={() => setOpenSite(undefined)}>
          <DetailList
            items={openSite.figures.map((figure) => ({
              label: figure.label,
              value: formatFigure(figure),
            }))}
          />
        </Sheet>
      )}
    </Section>
  );
}

function describeSite({ figures }: ReportSiteFigures): string {
  return joinParts(
    ...figures
      .slice(0, PREVIEW_FIGURE_COUNT)
      .map((figure) => `${figure.label} ${formatFigure(figure)}`),
  );
}
