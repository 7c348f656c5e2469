import {createError} from '../../utils/errors';
import {FIRST_USER_PAGE, PAGE_SIZE, getPageIndex, listRange} from './addresses';
import {READ_PAGE_COUNT} from './commands';

// Larger responses exceed what phones can receive.
const FAST_READ_PAGE_COUNT = 32;
const ADDRESSABLE_PAGE_COUNT = 256;
// Its READ ends on the first user page.
export const HEADER_PROBE_PAGE = FIRST_USER_PAGE - READ_PAGE_COUNT + 1;

/**
 * Returns a cache of the tag's pages, which fetches each once, in aligned blocks.
 *
 * @param {object} channel
 * @param {number} fastReadEndPage The first page that FAST_READ never requests; 0 to use READ alone.
 */
export function createMemory(channel, fastReadEndPage) {
  const pages = new Map();
  let isFastReadEnabled = fastReadEndPage > 0;
  // The tag refuses this page, and therefore every later one.
  let readLimitPage = ADDRESSABLE_PAGE_COUNT;

  function storePages(firstPage, fetchedPages) {
    fetchedPages.forEach((bytes, index) => pages.set(firstPage + index, bytes));
  }

  /**
   * Detects a read protection of all user memory by the roll-over of one READ,
   * which unlike a NAK needs no reconnection and cannot be a signal drop.
   */
  async function probeHeader() {
    if (
      pages.has(FIRST_USER_PAGE) ||
      readLimitPage <= FIRST_USER_PAGE ||
      channel.getAuthenticatedPassword()
    ) {
      return;
    }
    const fetchedPages = await channel.read(HEADER_PROBE_PAGE);
    storePages(HEADER_PROBE_PAGE, fetchedPages);
    if (fetchedPages.length < READ_PAGE_COUNT) {
      readLimitPage = HEADER_PROBE_PAGE + fetchedPages.length;
      isFastReadEnabled = false;
    }
  }

  function listMissingPages(page, blockPageCount) {
    const firstPage = page - (page % blockPageCount);
    return listRange(firstPage, firstPage + blockPageCount).filter(
      blockPage => !pages.has(blockPage),
    );
  }

  /** A failure may be a drop, a protected page or a chip without FAST_READ. */
  async function fetchWithFastRead(page) {
    const missingPages = listMissingPages(page, FAST_READ_PAGE_COUNT).filter(
      blockPage => blockPage < fastReadEndPage,
    );
    const [firstPage] = missingPages;
    const fetchedPages = await channel.fastRead(firstPage, missingPages.at(-1));
    storePages(firstPage, fetchedPages);
    if (fetchedPages.length === 0) {
      isFastReadEnabled = false;
      await probeHeader();
    }
  }

  async function fetchWithRead(page) {
    const [firstPage] = listMissingPages(page, READ_PAGE_COUNT);
    const fetchedPages = await channel.read(firstPage);
    storePages(firstPage, fetchedPages);
    if (fetchedPages.length === 0) {
      readLimitPage = firstPage;
    }
  }

  /** Resolves to the bytes of `page`, or to null if the tag refuses it. */
  async function findPage(page) {
    while (!pages.has(page) && page < readLimitPage) {
      await (isFastReadEnabled ? fetchWithFastRead : fetchWithRead)(page);
    }
    return pages.get(page) ?? null;
  }

  /** For a page that exists and is not protected, so a refusal is a bad signal. */
  async function readPage(page) {
    const bytes = await findPage(page);
    if (!bytes) {
      throw createError('lost', `tag sent no response to READ of page=${page}`);
    }
    return bytes;
  }

  return {
    findPage,
    readPage,
    probeHeader,

    /** Resolves to the byte, or to undefined if the tag refuses its page. */
    findByte: async address =>
      (await findPage(getPageIndex(address)))?.[address % PAGE_SIZE],

    /** Resolves to false on a refusal. The next read of `page` is its read-back. */
    writePage(page, bytes) {
      pages.delete(page);
      return channel.write(page, bytes);
    },

    getCachedPages: () => pages,
    evictPage: page => pages.delete(page),
    clearCache: () => pages.clear(),

    /** Call it after PWD_AUTH: the tag may accept the pages that it refused. */
    resetReadLimit() {
      readLimitPage = ADDRESSABLE_PAGE_COUNT;
      isFastReadEnabled = fastReadEndPage > 0;
    },
  };
}
