import { ImportResult } from '@/components/imports/ImportResult';
import { ImportResultSkeleton } from '@/components/imports/ImportResultSkeleton';
import { QueryContent, Screen, ScreenHeader } from '@/components/shared';
import { useImport } from '@/hooks/use-imports';
import type { ScreenProps } from '@/navigation/types';

export function ImportDetailScreen({ route }: ScreenProps<'ImportDetail'>) {
  const query = useImport(route.params.importId);
  return (
    <Screen header={<ScreenHeader title="Past import" />}>
      <QueryContent query={query} skeleton={<ImportResultSkeleton />}>
        {(job) => <ImportResult job={job} />}
      </QueryContent>
    </Screen>
  );
}
