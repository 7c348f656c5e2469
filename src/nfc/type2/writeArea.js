import {getStoredSize} from '../../ndef';
import {FIRST_USER_ADDRESS, listAddresses} from './addresses';
import {CONTROL_TLV_SIZE, TERMINATOR_TLV} from './tlv';

/**
 * An erase keeps only the control TLVs. An identified chip needs none, so there
 * it also drops them when they cost more than the factory's one TLV.
 */
function getEraseStart(chip, {layout, userEndAddress}) {
  const {controlEndAddress, reservedAddresses} = layout;
  const {length: freeByteCount} = listAddresses(
    controlEndAddress,
    userEndAddress,
    reservedAddresses,
  );
  return chip && chip.capacityBytes - freeByteCount > CONTROL_TLV_SIZE
    ? {startAddress: FIRST_USER_ADDRESS, reservedAddresses: new Set()}
    : {startAddress: controlEndAddress, reservedAddresses};
}

/** A message follows the other TLVs, unless it needs the space of a redundant one. */
function getMessageStart({layout, dataEndAddress, minStartAddress}, tlvSize) {
  const {prefixEndAddress, reservedAddresses} = layout;
  const fitsAfterPrefix =
    tlvSize <=
    listAddresses(prefixEndAddress, dataEndAddress, reservedAddresses).length;
  return {
    startAddress: fitsAfterPrefix ? prefixEndAddress : minStartAddress,
    reservedAddresses,
  };
}

/** Resolves to `addresses` up to the first that the tag refuses to read. */
async function listReadableAddresses(memory, addresses) {
  for (const [index, address] of addresses.entries()) {
    if ((await memory.findByte(address)) === undefined) {
      return addresses.slice(0, index);
    }
  }
  return addresses;
}

/**
 * An interrupted write leaves the old bytes after a length of zero, so without
 * a message the last terminator marks their end.
 */
async function findOldTerminatorAddress(memory, layout, dataAddresses) {
  let terminatorAddress = layout.messageEndAddress;
  if (!layout.messageBytes?.length) {
    for (const address of dataAddresses) {
      if ((await memory.findByte(address)) === TERMINATOR_TLV) {
        terminatorAddress = Math.max(terminatorAddress, address);
      }
    }
  }
  return terminatorAddress;
}

/**
 * @param {import('./contact').Type2Contact} contact
 * @param {import('./inspectTag').Inspection} inspection
 * @param {Uint8Array} messageBytes
 * @returns {Promise<{addresses: number[], availableByteCount: number}>} The addresses
 *   that take the NDEF TLV and then zeros, and the largest TLV that would fit.
 */
export async function findWriteArea({chip, memory}, inspection, messageBytes) {
  const {layout, userEndAddress, dataEndAddress} = inspection;
  const tlvSize = getStoredSize(messageBytes.length);
  const {startAddress, reservedAddresses} =
    messageBytes.length === 0
      ? getEraseStart(chip, inspection)
      : getMessageStart(inspection, tlvSize);
  const listAddressesUpTo = endAddress =>
    listAddresses(startAddress, endAddress, reservedAddresses);
  const dataAddresses = listAddressesUpTo(dataEndAddress);
  if (chip) {
    return {
      addresses: listAddressesUpTo(userEndAddress),
      availableByteCount: dataAddresses.length,
    };
  }
  // What follows the old terminator may be an unidentified chip's configuration.
  const terminatorAddress = await findOldTerminatorAddress(
    memory,
    layout,
    dataAddresses,
  );
  const requiredAddresses = dataAddresses.filter(
    (address, index) => index < tlvSize || address <= terminatorAddress,
  );
  const addresses = await listReadableAddresses(memory, requiredAddresses);
  const isTruncated = addresses.length < requiredAddresses.length;
  return {
    addresses,
    availableByteCount: (isTruncated ? addresses : dataAddresses).length,
  };
}
