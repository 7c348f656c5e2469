/* global document, Blob */

/** False in a phone simulator, which has no browser to download with. */
export const CAN_DOWNLOAD = typeof document !== 'undefined';

/** Downloads the share stand-in's last file. The print stand-in's PDF is HTML. */
export function downloadFile({name, bytes, text}) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes ?? text]));
  link.download = name.replace(/\.pdf$/, '.html');
  link.click();
  URL.revokeObjectURL(link.href);
}
