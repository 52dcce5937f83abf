import { useNavigation } from '@react-navigation/native';

import type { AccessRuleName } from '@/api/schema.gen';
import { Button } from '@/components/shared';
import { usePerson } from '@/hooks/use-people';
import { useCanOpenRoute } from '@/navigation/route-access';

const PERSON_RULES: AccessRuleName[] = ['credential', 'person', 'accessGroup'];
const GROUP_RULES: AccessRuleName[] = ['door', 'hours'];

interface AccessCheckRemedyProps {
  failedRule: AccessRuleName;
  personId: string;
}

/** Opens the screen on which the cause of `failedRule` can be changed, if the user has one. */
export function AccessCheckRemedy({ failedRule, personId }: AccessCheckRemedyProps) {
  const navigation = useNavigation();
  const canOpenRoute = useCanOpenRoute();
  const accessGroupId = usePerson(personId).data?.accessGroupId;

  if (PERSON_RULES.includes(failedRule)) {
    return (
      <Button
        label="Open their page"
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('PersonDetail', { personId })}
      />
    );
  }
  if (GROUP_RULES.includes(failedRule) && accessGroupId && canOpenRoute('AccessGroupEditor')) {
    return (
      <Button
        label="Edit their access group"
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('AccessGroupEditor', { accessGroupId })}
      />
    );
  }
  return null;
}
