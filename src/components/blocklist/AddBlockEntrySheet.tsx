import { randomUUID } from 'expo-crypto';
import { object, string } from 'yup';

import { showWriteToast } from '@/components/offline/write-toasts';
import { FormSheet, TextField, type SheetProps } from '@/components/shared';
import { useCreateBlockEntry } from '@/hooks/use-blocklist';

const entrySchema = object({
  fullName: string().trim().required('Enter their full name.'),
  reason: string().trim().required('Say why they are blocked.'),
});

interface AddBlockEntrySheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  fullName?: string;
  phone?: string;
}

export function AddBlockEntrySheet({
  fullName = '',
  phone = '',
  ...sheetProps
}: AddBlockEntrySheetProps) {
  const createEntry = useCreateBlockEntry();
  return (
    <FormSheet
      {...sheetProps}
      title="Add to blocklist"
      subtitle="Their check-in is stopped at every site."
      submitLabel="Block"
      isDestructive
      initialValues={{ fullName, phone, reason: '' }}
      validationSchema={entrySchema}
      onSubmit={async (values) => {
        const entry = {
          id: randomUUID(),
          fullName: values.fullName.trim(),
          phone: values.phone.trim() || undefined,
          reason: values.reason.trim(),
        };
        showWriteToast(await createEntry.submit(entry), `${entry.fullName} is blocked`);
      }}
    >
      <TextField name="fullName" label="Full name" kind="name" autoComplete="off" maxLength={120} />
      <TextField
        name="phone"
        label="Phone"
        kind="phone"
        autoComplete="off"
        hint="It tells them apart from others with the same name."
        maxLength={40}
        isOptional
      />
      <TextField
        name="reason"
        label="Reason"
        hint="Only operators and administrators see this."
        maxLength={500}
        multiline
      />
    </FormSheet>
  );
}
