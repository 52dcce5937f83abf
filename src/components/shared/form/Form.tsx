import {
  FormikProvider,
  getIn,
  useFormik,
  type FormikConfig,
  type FormikHelpers,
  type FormikProps,
  type FormikValues,
} from 'formik';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';

import { ApiError, getErrorMessage } from '@/api/api-error';

import { showToast } from '../Toast';
import { useIsMounted } from '../use-is-mounted';
import type { FormStatus } from './form-status';
import { InputOrderContext, type RegisteredInput } from './input-order';

export type FormChildren<Values> = ReactNode | ((form: FormikProps<Values>) => ReactNode);

export interface FormProps<Values extends FormikValues> extends Pick<
  FormikConfig<Values>,
  'initialValues' | 'validationSchema' | 'validate' | 'enableReinitialize'
> {
  /** Saves `values`. Let an ApiError propagate: the form shows its message and field errors. */
  onSubmit: (values: Values, helpers: FormikHelpers<Values>) => unknown;
  children: FormChildren<Values>;
}

/** A Formik form that submits once at a time and keeps a failed submission's errors on show. */
export function Form<Values extends FormikValues>({
  onSubmit,
  children,
  ...config
}: FormProps<Values>) {
  const [inputs, setInputs] = useState<RegisteredInput[]>([]);
  const pendingSubmission = useRef<Promise<void>>(null);
  const isMounted = useIsMounted();

  const submitValues = async (values: Values, helpers: FormikHelpers<Values>) => {
    const status: FormStatus = { submittedValues: values };
    helpers.setStatus(undefined);
    try {
      await onSubmit(values, helpers);
    } catch (error) {
      const isApiError = error instanceof ApiError;
      if (!isApiError) console.error('Form onSubmit failed:', error);
      status.failure = {
        message: getErrorMessage(error),
        fieldErrors: isApiError ? error.fieldErrors : {},
      };
      if (!isMounted()) {
        showToast({ tone: 'danger', title: 'Not saved', message: status.failure.message });
      }
    }
    helpers.setStatus(status);
  };

  const form = useFormik<Values>({
    ...config,
    onSubmit: (values, helpers) => {
      pendingSubmission.current ??= submitValues(values, helpers).finally(() => {
        pendingSubmission.current = null;
      });
      return pendingSubmission.current;
    },
  });

  // Focusing an input also scrolls it, and its error, into view.
  const focusFirstInvalidInput = useEffectEvent(() => {
    const status: FormStatus | undefined = form.status;
    inputs
      .find(({ name }) => getIn(form.errors, name) ?? status?.failure?.fieldErrors[name])
      ?.ref.current?.focus();
  });
  useEffect(() => {
    if (form.submitCount > 0 && !form.isSubmitting) focusFirstInvalidInput();
  }, [form.submitCount, form.isSubmitting]);

  return (
    <FormikProvider value={form}>
      <InputOrderContext value={{ inputs, setInputs }}>
        {renderFormChildren(children, form)}
      </InputOrderContext>
    </FormikProvider>
  );
}

/** Resolves children that may be a function of the form's state. */
export function renderFormChildren<Values>(
  children: FormChildren<Values>,
  form: FormikProps<Values>,
): ReactNode {
  return typeof children === 'function' ? children(form) : children;
}
