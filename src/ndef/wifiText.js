// The `WIFI:S:name;T:WPA;P:password;;` form of a network, which QR codes use.
// Other apps also store it in a text or link record.
const WIFI_PREFIX = /WIFI:/i;
const PASSWORD_FIELD = /((?:WIFI:|;)\s*P:)(?:\\.?|[^\\;\n])+/gi;
const MASK = '••••';

/** Returns `text` with the password of each `WIFI:` string in it masked. */
export function maskWifiPasswords(text) {
  const startIndex = text.search(WIFI_PREFIX);
  return startIndex === -1
    ? text
    : text.slice(0, startIndex) +
        text.slice(startIndex).replace(PASSWORD_FIELD, `$1${MASK}`);
}

export function containsWifiPassword(text) {
  return maskWifiPasswords(text) !== text;
}
