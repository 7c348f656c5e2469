import {createContext, useContext} from 'react';

export const DialogContext = createContext(null);

/**
 * @typedef {object} DialogContent
 * @property {string} title
 * @property {string} description
 * @property {{label: string, value?: unknown, variant?: string}[]} buttons
 */

/**
 * Returns `showDialog(content)`, which resolves to the pressed button's `value`,
 * or to undefined after Android Back or when another dialog replaces it.
 */
export default function useDialog() {
  return useContext(DialogContext);
}
