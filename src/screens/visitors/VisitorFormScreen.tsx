import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { Visitor } from '@/api/schema.gen';
import { showWriteToast } from '@/components/offline/write-toasts';
import {
  EmptyState,
  FormLoader,
  FormScreen,
  ScreenHeader,
  ScrollScreen,
} from '@/components/shared';
import {
  buildFormValues,
  buildVisitorSchema,
  getNextHour,
  toQueuedFields,
  toVisitorInput,
  type VisitorFormValues,
} from '@/components/visitors/visitor-form';
import { VisitorFields } from '@/components/visitors/VisitorFields';
import { useSelectedSite, useSiteTimestamp } from '@/hooks/use-selected-site';
import { useSessionUser, useUserSites } from '@/hooks/use-session';
import { useSaveVisitor } from '@/hooks/use-visitor-writes';
import { useVisitor } from '@/hooks/use-visitors';
import type { ScreenProps } from '@/navigation/types';

export function VisitorFormScreen(props: ScreenProps<'VisitorForm'>) {
  const { visitorId, templateId } = props.route.params ?? {};
  const query = useVisitor(visitorId ?? templateId);
  const { role, personId } = useSessionUser();

  if (role === 'host' && !personId) {
    return (
      <ScrollScreen header={<ScreenHeader title="Invite a visitor" />}>
        <EmptyState
          illustration="people"
          title="Your account isn't linked to a person"
          message="Ask an administrator to link it, so that visitors can name you as their host."
        />
      </ScrollScreen>
    );
  }
  if (visitorId) {
    return (
      <FormLoader title="Edit visit" query={query}>
        {(visitor) => <VisitorForm {...props} visitor={visitor} />}
      </FormLoader>
    );
  }
  if (templateId) {
    return (
      <FormLoader title={TEXTS_BY_MODE[props.route.params?.kind ?? 'invite'].title} query={query}>
        {(template) => <VisitorForm {...props} template={template} />}
      </FormLoader>
    );
  }
  return <VisitorForm {...props} />;
}

const TEXTS_BY_MODE = {
  edit: { title: 'Edit visit', submitLabel: 'Save changes', savedTitle: 'Visit saved' },
  walkIn: {
    title: 'Walk-in',
    submitLabel: 'Continue to check-in',
    savedTitle: 'Walk-in registered',
  },
  invite: {
    title: 'Invite a visitor',
    submitLabel: 'Pre-register',
    savedTitle: 'Visitor pre-registered',
  },
};

interface VisitorFormProps extends ScreenProps<'VisitorForm'> {
  /** The visit to edit. */
  visitor?: Visitor;
  /** An earlier visit whose details a new one starts from. */
  template?: Visitor;
}

function VisitorForm({ route, navigation, visitor, template }: VisitorFormProps) {
  const user = useSessionUser();
  const sites = useUserSites();
  const selectedSite = useSelectedSite();
  const saveVisitor = useSaveVisitor();
  const [visitorId] = useState(() => visitor?.id ?? randomUUID());
  const [openedAtMs] = useState(Date.now);
  const openedAt = useSiteTimestamp(openedAtMs);

  const mode = visitor ? 'edit' : (route.params?.kind ?? 'invite');
  const isWalkIn = visitor?.isWalkIn ?? mode === 'walkIn';
  const { savedTitle, ...formTexts } = TEXTS_BY_MODE[mode];
  const findSite = (siteId?: string) => sites.find(({ id }) => id === siteId);
  const initialSite = (isWalkIn ? undefined : findSite(template?.siteId)) ?? selectedSite;
  const newVisit = {
    fullName: route.params?.fullName,
    ...(user.role === 'host' && { hostPersonId: user.personId, hostName: user.displayName }),
    ...template,
    siteId: initialSite?.id,
    expectedAt: getNextHour(initialSite, openedAtMs),
  };

  const saveValues = async (values: VisitorFormValues) => {
    const input = { ...toVisitorInput(values, isWalkIn), version: visitor?.version };
    const result = await saveVisitor.submit(input, {
      ...(visitor ?? { id: visitorId, version: 1 }),
      ...toQueuedFields(values, isWalkIn, openedAt),
      siteName: findSite(values.siteId)?.name ?? visitor?.siteName ?? '',
    });
    if (mode === 'walkIn' && result.status === 'sent')
      return navigation.popTo('CheckIn', { visitorId });
    showWriteToast(result, savedTitle);
    if (visitor) navigation.goBack();
    else navigation.replace('VisitorDetail', { visitorId });
  };

  return (
    <FormScreen
      {...formTexts}
      initialValues={buildFormValues(visitor ?? newVisit)}
      validationSchema={buildVisitorSchema(sites, isWalkIn, visitor?.expectedAt)}
      onSubmit={saveValues}
    >
      <VisitorFields isWalkIn={isWalkIn} />
    </FormScreen>
  );
}
