import { writeFileSync } from 'node:fs';
import { renderContactSheet } from './contactSheet.mjs';
import { createGlyph } from './glyph.mjs';
import { LETTERFORMS } from './letterforms.mjs';

const GLYPHS_URL = new URL('../../src/content/glyphs.json', import.meta.url);
const SHEET_URL = new URL('../../docs/letterforms.svg', import.meta.url);

/** One glyph per line, so that a diff shows which glyphs changed. */
function formatGlyphs(glyphEntries) {
  const lines = glyphEntries.map(
    ([itemId, glyph]) => `"${itemId}":${JSON.stringify(glyph)}`,
  );
  return `{\n${lines.join(',\n')}\n}\n`;
}

const glyphEntries = [...LETTERFORMS].map(([itemId, paths]) => [
  itemId,
  createGlyph(paths),
]);
writeFileSync(GLYPHS_URL, formatGlyphs(glyphEntries));
writeFileSync(
  SHEET_URL,
  renderContactSheet(glyphEntries.map(([, glyph]) => glyph)),
);
console.log(`Generated ${glyphEntries.length} glyphs`);
