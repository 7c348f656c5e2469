import {createContext, useContext} from 'react';

export const DialogContext = createContext(null);

/**
 * Returns `showDialog({title, description, buttons})`. Each button is
 * `{label, value, variant}`. The promise resolves to the pressed button's
 * `value`, or to undefined after Android Back or when another dialog replaces it.
 */
export default function useDialog() {
  return useContext(DialogContext);
}
