import {Buffer} from 'buffer';
import {hasReplacementCharacter} from '../charset';
import {TNF} from '../framing';
import {omitEmptyFields} from '../optionalFields';
import {createRawRecord, hasRecordType} from '../rawRecord';
import {findValue, replaceEntry} from '../typedEntries';
import {
  ATTRIBUTE,
  createSecurityEntries,
  encodeAttributes,
  parseAttributes,
  readAuth,
  readText,
} from '../wsc';

export const MAX_SSID_BYTE_COUNT = 32;

const WSC_TYPE = {tnf: TNF.media, name: 'application/vnd.wfa.wsc'};
const ANY_MAC_ADDRESS = Buffer.alloc(6, 0xff);
const QR_AUTH_NAMES = {open: 'nopass', wep: 'WEP', wpa2: 'WPA', wpa3: 'SAE'};

function decode(rawRecord) {
  if (!hasRecordType(rawRecord, WSC_TYPE)) {
    return null;
  }
  const credentials = parseAttributes(rawRecord.payload).entries.filter(
    ({type}) => type === ATTRIBUTE.credential,
  );
  const credential = credentials[0]
    ? parseAttributes(credentials[0].value).entries
    : [];
  const ssid = readText(credential, ATTRIBUTE.ssid);
  if (!ssid) {
    return null;
  }
  return {
    ssid,
    auth: readAuth(credential),
    ...omitEmptyFields({
      password: readText(credential, ATTRIBUTE.networkKey),
      otherNetworkCount: credentials.length - 1,
    }),
    hidden: false,
  };
}

function encode({ssid, auth, password = ''}) {
  const credential = encodeAttributes([
    {type: ATTRIBUTE.networkIndex, value: [1]},
    {type: ATTRIBUTE.ssid, value: Buffer.from(ssid)},
    ...createSecurityEntries(auth),
    {
      type: ATTRIBUTE.networkKey,
      value: Buffer.from(auth === 'open' ? '' : password),
    },
    {type: ATTRIBUTE.macAddress, value: ANY_MAC_ADDRESS},
  ]);
  return createRawRecord(
    WSC_TYPE,
    encodeAttributes([{type: ATTRIBUTE.credential, value: credential}]),
  );
}

function updateCredential(bytes, changes) {
  const {entries, remainder} = parseAttributes(bytes);
  // Between WPA2 and WPA3 only `data` changes, so mixed-mode flags stay.
  const writtenAuth = changes.auth === 'wpa3' ? 'wpa2' : changes.auth;
  const isSecurityChanged =
    'auth' in changes && writtenAuth !== readAuth(entries);
  const newEntries = [
    'ssid' in changes && {
      type: ATTRIBUTE.ssid,
      value: Buffer.from(changes.ssid),
    },
    'password' in changes && {
      type: ATTRIBUTE.networkKey,
      value: Buffer.from(changes.password),
    },
    ...(isSecurityChanged ? createSecurityEntries(changes.auth) : []),
  ].filter(Boolean);
  return encodeAttributes(
    newEntries.reduce(
      (result, {type, value}) => replaceEntry(result, type, value),
      entries,
    ),
    remainder,
  );
}

function update({payload}, changes) {
  const {entries, remainder} = parseAttributes(payload);
  const credential = updateCredential(
    findValue(entries, ATTRIBUTE.credential),
    changes,
  );
  const newEntries = replaceEntry(entries, ATTRIBUTE.credential, credential);
  return {payload: encodeAttributes(newEntries, remainder)};
}

/** Returns whether `data` has everything that a phone needs to join. */
export function isNetworkComplete({ssid, auth, password}) {
  return (
    auth !== 'enterprise' &&
    (auth === 'open' || Boolean(password)) &&
    ![ssid, password].some(hasReplacementCharacter)
  );
}

function escapeQrValue(value) {
  return value.replace(/[\\;,:"]/g, '\\$&');
}

function getShareText({data}) {
  if (!isNetworkComplete(data)) {
    return null;
  }
  const {ssid, auth, password, hidden} = data;
  const fields = [
    `S:${escapeQrValue(ssid)}`,
    `T:${QR_AUTH_NAMES[auth]}`,
    auth !== 'open' && `P:${escapeQrValue(password)}`,
    hidden && 'H:true',
  ];
  return `WIFI:${fields.filter(Boolean).join(';')};;`;
}

function getAppOnlyData(data, storedData) {
  const isWpa3 = data.auth === 'wpa2' && storedData.auth === 'wpa3';
  return {
    auth: isWpa3 ? 'wpa3' : data.auth,
    hidden: storedData.hidden === true,
  };
}

export default {decode, encode, update, getShareText, getAppOnlyData};
