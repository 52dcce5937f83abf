import { object, string } from 'yup';

import { FormSheet, TextField } from '@/components/shared';
import { useServerUrl, useSessionManager } from '@/hooks/use-session';
import { formatServerUrl, parseServerUrl } from '@/lib/server-url';

const serverSchema = object({
  address: string()
    .required("Enter your server's address.")
    .test({
      message: 'Enter an address such as access.example.com.',
      test: (address) => !address || parseServerUrl(address) !== null,
    }),
});

export function ServerSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const session = useSessionManager();
  const serverUrl = useServerUrl();

  return (
    <FormSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Your Lintel server"
      submitLabel="Connect"
      initialValues={{ address: formatServerUrl(serverUrl) }}
      validationSchema={serverSchema}
      onSubmit={({ address }) => session.changeServer(parseServerUrl(address)!)}
    >
      <TextField
        name="address"
        label="Server address"
        kind="url"
        placeholder="access.example.com"
        hint="Your administrator can tell you the address."
        shouldSubmitOnReturn
      />
    </FormSheet>
  );
}
