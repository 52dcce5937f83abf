import type { ReactNode } from 'react';

import type { ImportKind } from '@/api/schema.gen';
import {
  Button,
  MenuGroup,
  MenuRow,
  ScrollScreen,
  StepTitle,
  TextLink,
  type IconName,
} from '@/components/shared';
import type { ImportWizard } from '@/hooks/use-import-wizard';

import { RequestErrorBanner } from './RequestErrorBanner';
import { useCsvDownloads } from './use-csv-downloads';

interface FileGuide {
  columns: { label: string; description: string; icon: IconName }[];
  hint: string;
}

const GUIDES: Record<ImportKind, FileGuide> = {
  people: {
    columns: [
      { label: 'Employee code', description: 'Different for each person', icon: 'id-card' },
      { label: 'Full name', description: 'Or a first and a last name', icon: 'person' },
      { label: 'Site name', description: 'One of your sites in Lintel', icon: 'business' },
    ],
    hint: 'It can also have e-mail, phone, access group, shift and card number.',
  },
  credentials: {
    columns: [
      { label: 'Employee code', description: 'Of someone already in Lintel', icon: 'id-card' },
      { label: 'Kind', description: 'Card or biometric', icon: 'finger-print' },
      { label: 'Value', description: 'Card number or template reference', icon: 'card' },
    ],
    hint: "PINs can't be imported. Generate each one from the person's page.",
  },
};

interface FileStepProps {
  header: ReactNode;
  kind: ImportKind;
  wizard: ImportWizard;
}

export function FileStep({ header, kind, wizard }: FileStepProps) {
  const downloads = useCsvDownloads();
  const { columns, hint } = GUIDES[kind];

  const footer = (
    <>
      <RequestErrorBanner error={wizard.error} />
      <Button
        label={wizard.isPending ? 'Reading the file…' : 'Choose a file'}
        icon="folder-open-outline"
        isLoading={wizard.isPending}
        onPress={wizard.pickFile}
      />
    </>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <StepTitle
        title="Start with a CSV file"
        subtitle="Up to 5,000 rows from any spreadsheet. You'll check them before anything is saved."
      />
      <MenuGroup title="Your file needs these columns" hint={hint}>
        {columns.map((column) => (
          <MenuRow key={column.label} {...column} />
        ))}
      </MenuGroup>
      <TextLink
        label={downloads.isPending ? 'Downloading…' : 'Download a template'}
        icon="download-outline"
        onPress={() => downloads.shareTemplate(kind)}
      />
    </ScrollScreen>
  );
}
