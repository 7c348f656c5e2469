// Splits a licence file into its copyright lines and its terms.

// CC0's terms have lines that begin with "Copyright and Related Rights".
const COPYRIGHT_PATTERN = /^Copyright (?!and )/;
// The blanks of the ISC, MIT, BSD and Apache templates.
const PLACEHOLDER_PATTERN =
  /4-digit year|[[<{](yyyy|year|fullname|name of|owner|copyright holder)/i;
const TITLE_PATTERN =
  /^[#( ]*(The )?(MIT|ISC|BSD 3-Clause)( Licen[sc]e)?( \(MIT\))?[): ]*$/i;
const MARKUP_PATTERN = /^[-=`"]{3,}$/;
// Apache's appendix is an instruction to authors, and no part of the terms.
const APPENDIX_PATTERN = /APPENDIX: How to apply the Apache License[^]*/;

function splitLines(text) {
  return text.split(/\r?\n/).map(line => line.trim());
}

/** Returns the distinct copyright lines of `text` that were filled in. */
function listCopyrights(text) {
  const lines = splitLines(text)
    .filter(
      line => COPYRIGHT_PATTERN.test(line) && !PLACEHOLDER_PATTERN.test(line),
    )
    .map(line => line.replace(/[[\]]/g, ''));
  return [...new Set(lines)];
}

/** Returns the terms in `text`, with each paragraph on one line. */
function extractTerms(text) {
  return splitLines(text.replace(APPENDIX_PATTERN, ''))
    .filter(line => !COPYRIGHT_PATTERN.test(line) && !TITLE_PATTERN.test(line))
    .filter(line => !MARKUP_PATTERN.test(line))
    .join('\n')
    .split(/\n{2,}/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

module.exports = {extractTerms, listCopyrights};
