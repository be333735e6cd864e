/** Sizes in CSS pixels. The page fits both A4 and US Letter within half-inch margins. */
export const PAGE_LAYOUT = {
  width: 650,
  height: 870,
  titleHeight: 130,
  headingHeight: 44,
  fontSize: 11,
  lineHeight: 15,
  cellPadding: 4,
} as const;

const SPACE_WIDTH = PAGE_LAYOUT.fontSize * 0.3;
/** The width of a digit, which is above the average letter's. */
const NARROW_GLYPH_WIDTH = PAGE_LAYOUT.fontSize * 0.56;
const WIDE_GLYPH_WIDTH = PAGE_LAYOUT.fontSize * 1.1;
/** East Asian scripts and emoji. */
const WIDE_GLYPH_PATTERN = /[\u2600-\u{10FFFF}]/gu;

export interface PrintColumn {
  title: string;
  width: number;
}

export interface PrintRow {
  cells: string[];
  /** The colour of the tracker's name. */
  color: string;
}

export interface PrintTable {
  heading: string;
  columns: PrintColumn[];
  trackerColumnIndex: number;
  rows: PrintRow[];
}

/**
 * Splits `tables` into pages, each a list of table fragments.
 * WebKit does not repeat a `thead` across printed pages, so every page gets a table of its own.
 */
export function paginateTables(tables: readonly PrintTable[]): PrintTable[][] {
  let page: PrintTable[] = [];
  const pages = [page];
  let usedHeight: number = PAGE_LAYOUT.titleHeight;
  for (const table of tables) {
    const titles = table.columns.map((column) => column.title);
    const headerHeight =
      PAGE_LAYOUT.headingHeight + estimateRowHeight(titles, table.columns);
    let fragment: PrintTable | null = null;
    for (const row of table.rows) {
      const rowHeight = estimateRowHeight(row.cells, table.columns);
      if (
        usedHeight + (fragment ? 0 : headerHeight) + rowHeight >
        PAGE_LAYOUT.height
      ) {
        page = [];
        pages.push(page);
        usedHeight = 0;
        fragment = null;
      }
      if (!fragment) {
        fragment = { ...table, rows: [] };
        page.push(fragment);
        usedHeight += headerHeight;
      }
      fragment.rows.push(row);
      usedHeight += rowHeight;
    }
  }
  return pages;
}

function estimateRowHeight(
  cells: readonly string[],
  columns: readonly PrintColumn[],
): number {
  const lineCounts = columns.map(({ width }, index) =>
    estimateLineCount(cells[index] ?? "", width - 2 * PAGE_LAYOUT.cellPadding),
  );
  const borderWidth = 1;
  return (
    Math.max(...lineCounts) * PAGE_LAYOUT.lineHeight +
    2 * PAGE_LAYOUT.cellPadding +
    borderWidth
  );
}

/** Wraps at spaces, and within a word that is wider than the column. */
function estimateLineCount(text: string, availableWidth: number): number {
  let lineCount = 0;
  for (const paragraph of text.split("\n")) {
    let remainingWidth = -Infinity;
    for (const word of paragraph.split(" ")) {
      const wordWidth = estimateTextWidth(word);
      remainingWidth -= SPACE_WIDTH + wordWidth;
      if (remainingWidth < 0) {
        const wordLineCount = Math.max(
          1,
          Math.ceil(wordWidth / availableWidth),
        );
        lineCount += wordLineCount;
        remainingWidth = wordLineCount * availableWidth - wordWidth;
      }
    }
  }
  return lineCount;
}

function estimateTextWidth(text: string): number {
  const narrowGlyphCount = text.replace(WIDE_GLYPH_PATTERN, "").length;
  return (
    narrowGlyphCount * NARROW_GLYPH_WIDTH +
    (text.length - narrowGlyphCount) * WIDE_GLYPH_WIDTH
  );
}
