import { useFormikContext } from 'formik';

import { Button, type ButtonProps } from '../Button';

/** Submits the enclosing Form, and shows a spinner until the submission ends. */
export function SubmitButton(props: Omit<ButtonProps, 'onPress' | 'isLoading'>) {
  const { isSubmitting, submitForm } = useFormikContext();
  return <Button {...props} isLoading={isSubmitting} onPress={() => void submitForm()} />;
}
