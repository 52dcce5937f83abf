import type { FormikValues } from 'formik';
import type { ReactNode } from 'react';

import { Box } from '../Box';
import { ScreenHeader } from '../ScreenHeader';
import { ScrollScreen } from '../ScrollScreen';
import { DiscardGuard } from './DiscardGuard';
import { Form, renderFormChildren, type FormProps } from './Form';
import { useHasUnsavedChanges } from './form-status';
import { FormError } from './FormError';
import { useLoadedRecordSync } from './loaded-record';
import { SubmitButton } from './SubmitButton';

interface FormScreenProps<Values extends FormikValues> extends FormProps<Values> {
  title: string;
  subtitle?: string;
  submitLabel: string;
  headerActions?: ReactNode;
}

/** A whole screen for a Form: header, scrolling fields, sticky submit button and discard prompt. */
export function FormScreen<Values extends FormikValues>({
  title,
  subtitle,
  submitLabel,
  headerActions,
  children,
  ...formProps
}: FormScreenProps<Values>) {
  return (
    <Form {...formProps}>
      {(form) => (
        <ScrollScreen
          header={<ScreenHeader title={title} subtitle={subtitle} actions={headerActions} />}
          footer={
            <>
              <FormError hasFieldPrompt />
              <SubmitButton label={submitLabel} />
            </>
          }
        >
          <Box gap="m">{renderFormChildren(children, form)}</Box>
          <EditGuard initialValues={formProps.initialValues} />
        </ScrollScreen>
      )}
    </Form>
  );
}

/** Protects unsaved edits from navigation and from refetches. */
function EditGuard({ initialValues }: { initialValues: FormikValues }) {
  useLoadedRecordSync(initialValues);
  return <DiscardGuard isActive={useHasUnsavedChanges()} />;
}
