import escapeHtml from "escape-html";

import {
  PAGE_LAYOUT,
  paginateTables,
  type PrintRow,
  type PrintTable,
} from "@/lib/reports/pagination";

/** Every string is plain text. */
export interface ReportDocument {
  language: string;
  brand: string;
  title: string;
  subtitles: string[];
  tables: PrintTable[];
  formatFooter: (pageNumber: number, pageCount: number) => string;
}

const { width, fontSize, lineHeight, cellPadding, headingHeight } = PAGE_LAYOUT;

const STYLES = `
@page { margin: 36pt; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; }
body { width: ${width}px; margin: 0 auto; color: #17211B; overflow-wrap: break-word;
  font: ${fontSize}px/${lineHeight}px -apple-system, Roboto, Helvetica, Arial, sans-serif; }
section + section { page-break-before: always; }
header { padding-bottom: 12px; border-bottom: 2px solid #1F4D36; color: #566259; font-size: 12px; line-height: 18px; }
header strong { color: #1F4D36; letter-spacing: 1px; text-transform: uppercase; }
h1 { margin: 4px 0; color: #17211B; font-size: 24px; line-height: 30px; }
h2 { height: ${headingHeight}px; padding-top: 18px; font-size: 14px; line-height: 20px; }
table { width: 100%; table-layout: fixed; border-collapse: collapse; }
tr { page-break-inside: avoid; }
th, td { padding: ${cellPadding}px; border-bottom: 1px solid #DDE3DA; text-align: left; vertical-align: top; white-space: pre-wrap; }
th { background: #E7EBE4; }
footer { padding-top: 10px; color: #566259; font-size: 10px; text-align: right; }`;

export function buildReportHtml(report: ReportDocument): string {
  const subtitles = report.subtitles
    .map((subtitle) => `<p>${escapeHtml(subtitle)}</p>`)
    .join("");
  const header = `<header><strong>${escapeHtml(report.brand)}</strong><h1>${escapeHtml(report.title)}</h1>${subtitles}</header>`;
  const pages = paginateTables(report.tables);
  const sections = pages.map((tables, index) => {
    const footer = `<footer>${escapeHtml(report.formatFooter(index + 1, pages.length))}</footer>`;
    return `<section>${index === 0 ? header : ""}${tables.map(renderTable).join("")}${footer}</section>`;
  });
  return `<!DOCTYPE html>
<html lang="${escapeHtml(report.language)}">
<head><meta charset="utf-8"><title>${escapeHtml(report.title)}</title><style>${STYLES}</style></head>
<body>${sections.join("\n")}</body>
</html>`;
}

function renderTable({
  heading,
  columns,
  trackerColumnIndex,
  rows,
}: PrintTable): string {
  const titles = columns
    .map(
      (column) =>
        `<th style="width:${column.width}px">${escapeHtml(column.title)}</th>`,
    )
    .join("");
  const body = rows.map((row) => renderRow(row, trackerColumnIndex)).join("");
  return `<h2>${escapeHtml(heading)}</h2><table><thead><tr>${titles}</tr></thead><tbody>${body}</tbody></table>`;
}

function renderRow(
  { cells, color }: PrintRow,
  trackerColumnIndex: number,
): string {
  const trackerStyle = ` style="color:${escapeHtml(color)};font-weight:600"`;
  const html = cells.map(
    (text, index) =>
      `<td${index === trackerColumnIndex ? trackerStyle : ""}>${escapeHtml(text)}</td>`,
  );
  return `<tr>${html.join("")}</tr>`;
}
