import { useState } from 'react';

import type { Visitor } from '@/api/schema.gen';
import { BadgeScanner } from '@/components/scanner/BadgeScanner';
import { WedgeInput } from '@/components/scanner/WedgeInput';
import { PagedList, SearchField, Text, type EmptyStateProps } from '@/components/shared';
import { useNow } from '@/hooks/use-now';
import { useVisitorList } from '@/hooks/use-visitor-list';
import { BADGE_CODE_LENGTH, findBadgeCode, readCodeDigits } from '@/lib/badge-code';
import { formatDay } from '@/lib/format-time';

import { VisitorRow } from './VisitorRow';

interface VisitorFinderProps {
  view: 'arriving' | 'onSite';
  siteId: string | undefined;
  /** True while a code or visitor is being looked up. */
  isBusy: boolean;
  isPaused: boolean;
  getEmptyState: (search: string) => EmptyStateProps;
  onScan: (code: string) => void;
  onSelect: (visitor: Visitor) => void;
}

/** Finds a visitor by camera, hand scanner, typed code or name, or in the site's list. */
export function VisitorFinder({
  view,
  siteId,
  isBusy,
  isPaused,
  getEmptyState,
  onScan,
  onSelect,
}: VisitorFinderProps) {
  const [searchText, setSearchText] = useState('');
  // A code is never sent as a search, which would put it in an address that proxies log.
  const codeDigits = readCodeDigits(searchText);
  const name = codeDigits ? '' : searchText.trim();
  // A visitor can turn up at the wrong site, so a search covers all of the user's.
  const { query, items } = useVisitorList(view, siteId, name, { searchesAllSites: true });
  const nowMs = useNow();
  const codeHolder = view === 'arriving' ? 'pass' : 'badge';

  const changeSearchText = (text: string) => {
    const badgeCode = findBadgeCode(text);
    setSearchText(badgeCode ? '' : text);
    if (badgeCode) onScan(badgeCode);
  };

  const scanner = (
    <BadgeScanner
      prompt={isBusy ? 'Checking…' : `Hold the ${codeHolder} on the line`}
      fallbackMessage={`Search by name, or type the digits on the ${codeHolder}.`}
      isPaused={isBusy || isPaused}
      onScan={onScan}
    />
  );

  return (
    <>
      <WedgeInput isPaused={isBusy || isPaused} onScan={onScan} />
      <SearchField
        placeholder={`Name or ${codeHolder} code`}
        value={searchText}
        onChangeText={changeSearchText}
        submitBehavior={searchText ? 'blurAndSubmit' : 'submit'}
      />
      {codeDigits ? (
        <Text variant="caption">{`${codeDigits.length} of ${BADGE_CODE_LENGTH} digits`}</Text>
      ) : null}
      <PagedList
        query={query}
        items={items}
        header={name ? undefined : scanner}
        getSectionTitle={(visitor) =>
          `${view === 'arriving' ? 'Expected' : 'Arrived'} · ${formatDay(visitor.stateAt, nowMs)}`
        }
        renderItem={(visitor) => (
          <VisitorRow
            visitor={visitor}
            nowMs={nowMs}
            onPress={() => !isBusy && onSelect(visitor)}
          />
        )}
        empty={{ ...getEmptyState(name), isCompact: true }}
      />
    </>
  );
}
