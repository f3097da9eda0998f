import { useState } from 'react';

export interface OpenState {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

/** The state of a sheet or dialog. */
export function useOpenState(): OpenState {
  const [isOpen, setIsOpen] = useState(false);
  return { isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) };
}
