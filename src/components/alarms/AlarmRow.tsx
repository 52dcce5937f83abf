import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import type { Alarm } from '@/api/schema.gen';
import { useWriteTag } from '@/components/offline/WriteStatusTag';
import { IconBadge, ListRow } from '@/components/shared';
import { ALARM_TITLES, getAlarmSubject } from '@/lib/alarm-labels';
import { isDeepEqual } from '@/lib/is-deep-equal';

import { ALARM_STATE_TAGS, getAlarmBadge } from './alarm-appearance';

interface AlarmRowProps {
  alarm: Alarm;
  timeLabel: string;
}

export const AlarmRow = memo(function AlarmRow({ alarm, timeLabel }: AlarmRowProps) {
  const navigation = useNavigation();
  const writeTag = useWriteTag(alarm.id);
  return (
    <ListRow
      leading={<IconBadge {...getAlarmBadge(alarm)} />}
      title={ALARM_TITLES[alarm.type]}
      subtitle={getAlarmSubject(alarm)}
      tag={writeTag ?? ALARM_STATE_TAGS[alarm.state]}
      meta={timeLabel}
      onPress={() => navigation.navigate('AlarmDetail', { alarmId: alarm.id })}
    />
  );
}, isDeepEqual);
