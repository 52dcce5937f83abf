import { useNavigation } from '@react-navigation/native';

import { EmptyState } from './EmptyState';

/** Replaces a pushed screen's record that no retry can load. `message` is the server's. */
export function NotFoundState({ message }: { message: string }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="noMatches"
      title="Not available"
      message={`${message} It may have been deleted, or belong to another site.`}
      action={{ label: 'Go back', onPress: navigation.goBack }}
    />
  );
}
