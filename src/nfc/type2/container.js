import {CONTAINER_PAGE, FIRST_USER_PAGE} from './addresses';

const CONTAINER_MAGIC = 0xe1;
const CONTAINER_MAJOR_VERSION = 1;
const CONTAINER_SIZE_UNIT = 8;

/**
 * Reads the capability container.
 *
 * @param {object} memory
 * @returns {Promise<{containerByteCount: number, problem?: 'protected'|'unformatted'|'notNdef'}>}
 *   The size of the data area that it declares, which is 0 with a `problem`.
 */
export async function readContainer(memory) {
  const bytes = await memory.findPage(CONTAINER_PAGE);
  if (!bytes) {
    return {containerByteCount: 0, problem: 'protected'};
  }
  const [magic, version, size] = bytes;
  if (
    magic === CONTAINER_MAGIC &&
    version >> 4 === CONTAINER_MAJOR_VERSION &&
    size > 0
  ) {
    return {containerByteCount: size * CONTAINER_SIZE_UNIT};
  }
  if (bytes.some(byte => byte !== 0)) {
    return {containerByteCount: 0, problem: 'notNdef'};
  }
  // A chip may return zeros in place of a protected container.
  const isReadable = await memory.findPage(FIRST_USER_PAGE);
  return {
    containerByteCount: 0,
    problem: isReadable ? 'unformatted' : 'protected',
  };
}
