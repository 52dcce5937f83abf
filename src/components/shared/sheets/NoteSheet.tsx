import type { ReactNode } from 'react';
import { object, string } from 'yup';

import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import type { SheetProps } from './Sheet';

interface NoteSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'subtitle'> {
  label?: string;
  placeholder?: string;
  /** Makes the note required; this is the error shown while it is blank. */
  requiredMessage?: string;
  maxLength?: number;
  submitLabel: string;
  isDestructive?: boolean;
  /** Receives the trimmed note. The sheet closes when the result resolves. */
  onSubmit: (note: string) => unknown;
  /** Details above the note. */
  children?: ReactNode;
}

/** Confirms an action with an optional or required note. */
export function NoteSheet({
  label = 'Note',
  placeholder,
  requiredMessage,
  maxLength = 500,
  onSubmit,
  children,
  ...sheetProps
}: NoteSheetProps) {
  return (
    <FormSheet
      {...sheetProps}
      initialValues={{ note: '' }}
      validationSchema={object({
        note: requiredMessage ? string().trim().required(requiredMessage) : string(),
      })}
      onSubmit={({ note }) => onSubmit(note.trim())}
    >
      {children}
      <TextField
        name="note"
        label={label}
        placeholder={placeholder}
        isOptional={!requiredMessage}
        maxLength={maxLength}
        multiline
      />
    </FormSheet>
  );
}
