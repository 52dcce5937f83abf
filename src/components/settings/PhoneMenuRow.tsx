import { FormSheet, MenuRow, showToast, TextField, useSheet } from '@/components/shared';
import { useUpdateOwnPhone } from '@/hooks/use-users';

/** The user's mobile number, with its editor, as a row of a MenuGroup. */
export function PhoneMenuRow({ phone }: { phone?: string }) {
  const updatePhone = useUpdateOwnPhone();
  const sheet = useSheet();

  return (
    <>
      <MenuRow
        icon="call"
        tone="success"
        label="Mobile number"
        description={phone ?? 'Add one to get SMS'}
        onPress={sheet.open}
      />
      <FormSheet
        {...sheet.props}
        title="Your mobile number"
        submitLabel="Save number"
        initialValues={{ phone: phone ?? '' }}
        onSubmit={async (values) => {
          await updatePhone.submit(values);
          showToast({ title: 'Number saved' });
        }}
      >
        <TextField
          name="phone"
          label="Number"
          kind="phone"
          hint="If you leave this empty, SMS goes to any number on your staff record."
          maxLength={40}
          shouldSubmitOnReturn
        />
      </FormSheet>
    </>
  );
}
