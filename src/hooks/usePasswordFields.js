import {createContext, useContext} from 'react';
import {
  bindPasswordFields,
  findCurrentModeName,
  getTagPassword,
} from '../forms/passwordForms';
import useServices from './useServices';

/** A ref to the mode of the current password in the last submitted form, if it had one. */
export const LastPasswordModeContext = createContext(null);

/**
 * Prepares a form's `fields`, of which some come from src/forms/passwordForms.js.
 * With `wasRefused`, the current password starts in the mode of the refused one.
 *
 * @returns {{fields: object[], getPassword: (values: object, name?: string) => Uint8Array}}
 *   The fields to render, and the 4 bytes of one password in the submitted `values`.
 */
export default function usePasswordFields(fields, {wasRefused = false} = {}) {
  const {crypto} = useServices();
  const lastModeRef = useContext(LastPasswordModeContext);
  const modeName = findCurrentModeName(fields);
  const initialMode = wasRefused && lastModeRef.current;

  function getPassword(values, name) {
    lastModeRef.current = values[modeName];
    return getTagPassword(crypto, values, name);
  }

  return {
    fields: bindPasswordFields(crypto, fields).map(field =>
      initialMode && field.name === modeName
        ? {...field, defaultValue: initialMode}
        : field,
    ),
    getPassword,
  };
}
