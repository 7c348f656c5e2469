const FACTORY_KEY = [0xff, 0xff, 0xff, 0xff, 0xff, 0xff];
const BLOCK_SIZE = 16;

async function isSectorBlank(callHandler, sectorIndex) {
  try {
    await callHandler(handler =>
      handler.mifareClassicAuthenticateA(sectorIndex, FACTORY_KEY),
    );
    const bytes = await callHandler(handler =>
      handler.mifareClassicReadSector(sectorIndex),
    );
    // The manufacturer block and the sector's trailer are never zero.
    const dataBytes = bytes.slice(
      sectorIndex === 0 ? BLOCK_SIZE : 0,
      -BLOCK_SIZE,
    );
    return dataBytes.every(byte => byte === 0);
  } catch (error) {
    // A wrong key, or access bits that forbid the read.
    if (/AUTH_FAIL|IOException/.test(error.cause?.message)) {
      return false;
    }
    throw error;
  }
}

/**
 * Checks a MIFARE Classic card without changing it.
 *
 * @param {Function} callHandler Runs its argument with the library's MIFARE Classic handler.
 * @returns {Promise<boolean>} Whether every sector opens with the factory key and is empty.
 */
export async function isFactoryBlank(callHandler) {
  const sectorCount = await callHandler(handler =>
    handler.mifareClassicGetSectorCount(),
  );
  for (let sectorIndex = 0; sectorIndex < sectorCount; sectorIndex++) {
    if (!(await isSectorBlank(callHandler, sectorIndex))) {
      return false;
    }
  }
  return true;
}
