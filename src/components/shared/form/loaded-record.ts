import { useFormikContext, type FormikValues } from 'formik';
import { createContext, useContext, useEffect, useEffectEvent, useRef } from 'react';

import { useHasUnsavedChanges } from './form-status';

interface LoadedRecord {
  record: unknown;
  onEditingChange: (isEditing: boolean) => void;
}

/** Links a FormLoader to the FormScreen inside it. */
export const LoadedRecordContext = createContext<LoadedRecord>({
  record: undefined,
  onEditingChange: () => {},
});

/** Reports edits to the enclosing FormLoader, and resets the form when it passes a newer record. */
export function useLoadedRecordSync(initialValues: FormikValues): void {
  const { record, onEditingChange } = useContext(LoadedRecordContext);
  const { isSubmitting, resetForm } = useFormikContext();
  const isEditing = useHasUnsavedChanges() || isSubmitting;
  const syncedRecord = useRef(record);

  useEffect(() => onEditingChange(isEditing), [isEditing, onEditingChange]);

  const resetValues = useEffectEvent(() => {
    if (!isEditing) resetForm({ values: initialValues });
  });
  useEffect(() => {
    if (syncedRecord.current === record) return;
    syncedRecord.current = record;
    resetValues();
  }, [record]);
}
