import { object, string } from 'yup';

import { FormSheet, PickerField, showToast, TextField, useSheet } from '@/components/shared';
import { useDeviceHealth, useSetDeviceLogin } from '@/hooks/use-devices';

const deviceLoginSchema = object({
  username: string().trim().required("Enter the terminal's user name."),
  password: string().required("Enter the terminal's password."),
});

/** The account for a Hikvision terminal. It is saved apart from the door, which may be queued. */
export function DeviceLoginField({ doorId }: { doorId: string }) {
  const savedUsername = useDeviceHealth(doorId)?.deviceUsername;
  const setDeviceLogin = useSetDeviceLogin();
  const sheet = useSheet();

  return (
    <>
      <PickerField
        label="Terminal sign-in"
        placeholder="Add user name and password"
        value={savedUsername && `${savedUsername} · Password saved`}
        onPress={sheet.open}
      />
      <FormSheet
        {...sheet.props}
        title="Terminal sign-in"
        subtitle="The gateway uses this account to read the terminal's events. The password can't be shown again."
        submitLabel="Save sign-in"
        initialValues={{ username: savedUsername ?? '', password: '' }}
        validationSchema={deviceLoginSchema}
        onSubmit={async ({ username, password }) => {
          await setDeviceLogin.submit(doorId, { username: username.trim(), password });
          showToast({ title: 'Terminal sign-in saved' });
        }}
      >
        <TextField name="username" label="User name" kind="code" maxLength={64} />
        <TextField
          name="password"
          label="Password"
          kind="password"
          autoComplete="off"
          maxLength={128}
          shouldSubmitOnReturn
        />
      </FormSheet>
    </>
  );
}
