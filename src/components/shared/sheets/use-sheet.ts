import { useCallback, useState } from 'react';

/** Holds the open state of one sheet. Call `open`, and spread `props` onto the sheet. */
export function useSheet() {
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback(() => setIsOpen(true), []);
  const close = useCallback(() => setIsOpen(false), []);
  return { open, close, props: { isOpen, onClose: close } };
}
