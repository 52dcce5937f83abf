import type { FormikValues } from 'formik';
import { useEffect, useState } from 'react';

import { Box } from '../Box';
import { Sheet, type SheetProps } from '../sheets/Sheet';
import { DiscardSheet } from './DiscardSheet';
import { Form, renderFormChildren, type FormProps } from './Form';
import { useHasUnsavedChanges } from './form-status';
import { FormError } from './FormError';
import { SubmitButton } from './SubmitButton';

export interface FormSheetProps<Values extends FormikValues>
  extends FormProps<Values>, Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'subtitle'> {
  submitLabel: string;
  isDestructive?: boolean;
}

/** A short Form in a Sheet. It closes after a successful submission and asks before discarding. */
export function FormSheet<Values extends FormikValues>({
  isOpen,
  ...props
}: FormSheetProps<Values>) {
  return isOpen ? <OpenFormSheet {...props} /> : null;
}

function OpenFormSheet<Values extends FormikValues>({
  onClose,
  title,
  subtitle,
  submitLabel,
  isDestructive,
  onSubmit,
  children,
  ...formProps
}: Omit<FormSheetProps<Values>, 'isOpen'>) {
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);

  const submitAndClose: FormProps<Values>['onSubmit'] = async (values, helpers) => {
    await onSubmit(values, helpers);
    onClose();
  };

  return (
    <>
      <Sheet
        isOpen
        onClose={hasUnsavedChanges ? () => setIsDiscardOpen(true) : onClose}
        canDragToClose={!hasUnsavedChanges}
        title={title}
        subtitle={subtitle}
      >
        <Form {...formProps} onSubmit={submitAndClose}>
          {(form) => (
            <Box gap="m">
              {renderFormChildren(children, form)}
              <FormError />
              <SubmitButton
                label={submitLabel}
                variant={isDestructive ? 'dangerSolid' : 'primary'}
              />
              <UnsavedChangesObserver onChange={setHasUnsavedChanges} />
            </Box>
          )}
        </Form>
      </Sheet>
      <DiscardSheet
        isOpen={isDiscardOpen}
        onClose={() => setIsDiscardOpen(false)}
        onDiscard={onClose}
      />
    </>
  );
}

function UnsavedChangesObserver({ onChange }: { onChange: (hasUnsavedChanges: boolean) => void }) {
  const hasUnsavedChanges = useHasUnsavedChanges();
  useEffect(() => onChange(hasUnsavedChanges), [hasUnsavedChanges, onChange]);
  return null;
}
