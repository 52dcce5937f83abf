import { useFormikContext, type FormikValues } from 'formik';

/** The outcome of the last submission, which Form keeps in Formik's `status`. */
export interface FormStatus {
  submittedValues: FormikValues;
  /** Absent after a successful submission. */
  failure?: { message: string; fieldErrors: Record<string, string> };
}

/** Returns the outcome of the last submission, if there has been one. */
export function useFormStatus(): FormStatus | undefined {
  return useFormikContext().status;
}

/** Reports whether leaving would lose edits. It is false during submission, which may navigate. */
export function useHasUnsavedChanges(): boolean {
  const { dirty, isSubmitting, values } = useFormikContext();
  const status = useFormStatus();
  const isSaved = status?.submittedValues === values && !status?.failure;
  return dirty && !isSubmitting && !isSaved;
}
