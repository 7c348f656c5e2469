import {bindPasswordFields, getTagPassword} from '../forms/passwordForms';
import useServices from './useServices';

/**
 * Prepares a form's `fields`, of which some come from src/forms/passwordForms.js.
 *
 * @returns {{fields: object[], getPassword: (values: object, name?: string) => Uint8Array}}
 *   The fields to render, and the 4 bytes of one password in the submitted `values`.
 */
export default function usePasswordFields(fields) {
  const {crypto} = useServices();
  return {
    fields: bindPasswordFields(crypto, fields),
    getPassword: (values, name) => getTagPassword(crypto, values, name),
  };
}
