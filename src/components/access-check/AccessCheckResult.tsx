import type { AccessCheck } from '@/api/schema.gen';
import { Banner, Box, Card, Icon, IconBadge, Text, type IconName } from '@/components/shared';
import { explainRules, type RuleExplanation } from '@/lib/access-check-text';
import { formatDateTime } from '@/lib/format-time';
import type { Tone } from '@/theme/theme';

import { AccessCheckRemedy } from './AccessCheckRemedy';

const OUTCOME_APPEARANCE: Record<
  RuleExplanation['outcome'],
  { icon: IconName; tone: Tone; label: string }
> = {
  passed: { icon: 'checkmark-circle', tone: 'success', label: 'Passes' },
  warning: { icon: 'alert-circle', tone: 'accent', label: 'Warning' },
  failed: { icon: 'close-circle', tone: 'danger', label: 'Fails' },
};

/** The decision, then every rule with its outcome. */
export function AccessCheckResult({ check, personId }: { check: AccessCheck; personId: string }) {
  const explanations = explainRules(check);
  const firstFailure = explanations.find(({ outcome }) => outcome === 'failed');
  const isGranted = check.result === 'granted';
  const tone = isGranted ? 'success' : 'danger';

  return (
    <>
      <Card
        tone={tone}
        accessible
        aria-live="polite"
        flexDirection="row"
        alignItems="center"
        gap="sm"
      >
        <IconBadge icon={isGranted ? 'lock-open' : 'lock-closed'} tone={tone} size={52} />
        <Box flex={1} gap="xxs">
          <Text variant="heading" color={tone}>
            {isGranted ? 'Yes, it opens' : 'No, it stays locked'}
          </Text>
          {firstFailure && <Text variant="label">{firstFailure.title}</Text>}
          <Text variant="caption">{formatDateTime(check.at)}</Text>
        </Box>
      </Card>
      {firstFailure && <AccessCheckRemedy failedRule={firstFailure.rule} personId={personId} />}
      {check.isDecidedByDevice && (
        <Banner
          icon="finger-print"
          title="This door's terminal decides by itself"
          message="It accepts anyone who is enrolled on it, whatever these rules say."
        />
      )}
      <Card gap="m">
        {explanations.map((explanation) => (
          <RuleRow key={explanation.rule} {...explanation} />
        ))}
      </Card>
    </>
  );
}

function RuleRow({ outcome, title, detail }: RuleExplanation) {
  const { icon, tone, label } = OUTCOME_APPEARANCE[outcome];
  return (
    <Box accessible flexDirection="row" gap="sm">
      <Box role="img" aria-label={label}>
        <Icon name={icon} size={22} color={tone} />
      </Box>
      <Box flex={1} justifyContent="center" gap="xxs">
        <Text variant="label" color={outcome === 'passed' ? 'textPrimary' : tone}>
          {title}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </Box>
    </Box>
  );
}
