import type { AccessCheck, AccessCheckRule, AccessRuleName } from '@/api/schema.gen';

import { formatWeekHours } from './access-windows';
import { CREDENTIAL_NOUNS } from './credential-labels';

export interface RuleExplanation {
  rule: AccessRuleName;
  outcome: 'passed' | 'warning' | 'failed';
  title: string;
  detail?: string;
}

type Wording = Pick<RuleExplanation, 'title' | 'detail'>;

const WORDING_BY_RULE: Record<
  AccessRuleName,
  (check: AccessCheck, rule: AccessCheckRule) => Wording
> = {
  credential: describeCredential,
  person: (_, { isPassed }) => ({ title: isPassed ? 'They are active' : 'They are deactivated' }),
  accessGroup: ({ accessGroupName }) => ({
    title: accessGroupName ? 'They have an access group' : 'They have no access group',
    detail: accessGroupName,
  }),
  door: (_, { isPassed }) => ({
    title: isPassed ? 'The door is in their group' : "The door isn't in their group",
  }),
  hours: ({ windows }, { isPassed }) => ({
    title: isPassed ? "It's within their hours" : "It's outside their hours",
    detail: formatWeekHours(windows),
  }),
  lockdown: ({ isLockedDown }) =>
    isLockedDown
      ? { title: 'The site is in lockdown', detail: 'People can leave, but not enter.' }
      : { title: "The site isn't in lockdown" },
  antiPassback: describeAntiPassback,
  interlock: describeInterlock,
};

function describeCredential(
  { credentialKind }: AccessCheck,
  { isPassed, denialReason }: AccessCheckRule,
): Wording {
  if (!credentialKind) return { title: 'They have no card, biometric or PIN' };
  const noun = CREDENTIAL_NOUNS[credentialKind];
  if (isPassed) return { title: `Their ${noun} is active` };
  return {
    title: `Their ${noun} is ${denialReason === 'credentialSuspended' ? 'suspended' : 'revoked'}`,
  };
}

function describeAntiPassback(
  { antiPassback, direction }: AccessCheck,
  { isPassed, hasWarning }: AccessCheckRule,
): Wording {
  if (antiPassback === 'off') return { title: 'The door has no anti-passback' };
  if (isPassed && !hasWarning) return { title: 'Anti-passback allows this direction' };
  return {
    title: `They are already ${direction === 'in' ? 'inside' : 'outside'}`,
    detail: hasWarning
      ? 'Soft anti-passback lets them through and logs a warning.'
      : `Anti-passback needs a swipe ${direction === 'in' ? 'out' : 'in'} first, or a reset.`,
  };
}

function describeInterlock(
  { interlockPartners }: AccessCheck,
  { isPassed }: AccessCheckRule,
): Wording {
  if (interlockPartners.length === 0) return { title: "The door isn't interlocked" };
  return {
    title: isPassed ? 'Its interlocked doors are closed' : "An interlocked door isn't closed",
    detail: interlockPartners
      .filter(({ isBlocking }) => isPassed || isBlocking)
      .map(({ doorName }) => doorName)
      .join(', '),
  };
}

function getOutcome({ isPassed, hasWarning }: AccessCheckRule): RuleExplanation['outcome'] {
  if (!isPassed) return 'failed';
  return hasWarning ? 'warning' : 'passed';
}

/** Puts each rule's outcome in plain words. Without a group, its door and hours rules say nothing new. */
export function explainRules(check: AccessCheck): RuleExplanation[] {
  return check.rules
    .filter(({ rule }) => check.accessGroupName || (rule !== 'door' && rule !== 'hours'))
    .map((rule) => ({
      rule: rule.rule,
      outcome: getOutcome(rule),
      ...WORDING_BY_RULE[rule.rule](check, rule),
    }));
}
