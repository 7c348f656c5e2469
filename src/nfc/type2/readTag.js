import {assertIntact} from '../tagState';
import {inspectNdefTag} from './inspectTag';
import {openTag} from './openTag';

/** Resolves to the tag's state. With `isFullRead`, `pages` lists every page. */
export async function readTag(connection, {password, isFullRead} = {}) {
  const tag = await openTag(connection, {password, isPasswordOptional: true});
  const {state} = await inspectNdefTag(tag, {isFullRead});
  assertIntact(state);
  return state;
}
