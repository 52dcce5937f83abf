import { useNavigation } from '@react-navigation/native';

import {
  Box,
  Card,
  Icon,
  IconBadge,
  ListSkeleton,
  PressableBox,
  ProgressBar,
  QueryContent,
  Tag,
  Text,
  TextLink,
} from '@/components/shared';
import { useSetupProgress } from '@/hooks/use-organisation';
import { usePendingWrites } from '@/hooks/use-pending-writes';
import { useProfile } from '@/hooks/use-session';
import { hideSetupChecklist, useSetupChecklistStore } from '@/store/setup-checklist';
import { sizes, theme } from '@/theme/theme';

import { SETUP_STEPS, type SetupStep } from './setup-steps';

type StepStatus = 'done' | 'queued' | 'next' | 'available' | 'blocked';

/** The steps that set up a new organisation. It renders only for an admin with steps left. */
export function SetupChecklist() {
  const { user, sites } = useProfile();
  const isHidden = useSetupChecklistStore((state) => state.hiddenOrgIds.includes(user.orgId));
  if (user.role !== 'admin' || (isHidden && sites.length > 0)) return null;
  return <ChecklistContent />;
}

function ChecklistContent() {
  const navigation = useNavigation();
  const { organisation, sites } = useProfile();
  const query = useSetupProgress();
  const queuedWrites = usePendingWrites((write) => write.state === 'queued');
  const progress = query.data;

  if (!progress) {
    // An organisation with a site has usually finished, and a skeleton would only shift Home.
    if (sites.length > 0) return null;
    return (
      <QueryContent isSection query={query} skeleton={<ListSkeleton />}>
        {() => null}
      </QueryContent>
    );
  }
  const doneCount = SETUP_STEPS.filter((step) => progress[step.flag]).length;
  if (doneCount === SETUP_STEPS.length) return null;

  const isQueued = (step: SetupStep) => queuedWrites.some(({ row }) => row?.type === step.rowType);
  const nextStep = SETUP_STEPS.find((step) => !progress[step.flag] && !isQueued(step));
  const getStatus = (step: SetupStep): StepStatus => {
    if (progress[step.flag]) return 'done';
    if (isQueued(step)) return 'queued';
    if (step === nextStep) return 'next';
    return nextStep?.flag === 'hasSite' ? 'blocked' : 'available';
  };

  return (
    <Card gap="sm" paddingBottom="s">
      <Box gap="xxs">
        <Text role="heading" variant="heading">
          Set up Lintel
        </Text>
        <Text variant="caption">
          {doneCount} of {SETUP_STEPS.length} steps done
        </Text>
      </Box>
      <ProgressBar label="Set-up progress" value={doneCount} max={SETUP_STEPS.length} />
      <Box style={{ marginHorizontal: -theme.spacing.s }}>
        {SETUP_STEPS.map((step) => (
          <StepRow key={step.flag} step={step} status={getStatus(step)} />
        ))}
        {progress.hasSite && !progress.hasPerson && (
          <TextLink
            label="Import people from a file"
            icon="cloud-upload-outline"
            onPress={() => navigation.navigate('ImportWizard', { kind: 'people' })}
          />
        )}
        {progress.hasSite && (
          <TextLink
            label="Hide checklist"
            color="textSecondary"
            onPress={() => hideSetupChecklist(organisation.id)}
          />
        )}
      </Box>
    </Card>
  );
}

function StepRow({ step, status }: { step: SetupStep; status: StepStatus }) {
  const navigation = useNavigation();
  const isDone = status === 'done';
  const hasRecord = isDone || status === 'queued';
  const isNext = status === 'next';
  const pendingTone = isNext ? 'accent' : 'neutral';

  return (
    <PressableBox
      disabled={status === 'blocked'}
      accessibilityHint={status === 'blocked' ? 'Add a site first.' : undefined}
      onPress={() => navigation.navigate(hasRecord ? step.listRoute : step.editorRoute)}
      flexDirection="row"
      alignItems="center"
      gap="sm"
      minHeight={sizes.touchTarget}
      padding="s"
      borderRadius="input"
      backgroundColor={isNext ? 'accentTint' : undefined}
    >
      <IconBadge
        icon={isDone ? 'checkmark' : step.icon}
        tone={isDone ? 'success' : pendingTone}
        size={40}
      />
      <Box flex={1}>
        <Text
          variant="rowTitle"
          color={hasRecord || status === 'blocked' ? 'textSecondary' : 'textPrimary'}
        >
          {step.label}
        </Text>
        {!hasRecord && <Text variant="caption">{step.description}</Text>}
      </Box>
      {isDone && <Tag label="Done" tone="success" />}
      {status === 'queued' && <Tag label="Queued" tone="info" />}
      {isNext && <Icon name="arrow-forward-circle" size={24} color="accent" />}
      {status === 'available' && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </PressableBox>
  );
}
