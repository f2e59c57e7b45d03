/** Prints `rows` in aligned columns, under their keys as headings. Null prints as a dash. */
export function printTable(rows: Record<string, string | number | null>[]): void {
  const headings = Object.keys(rows[0] ?? {});
  const lines = [
    headings,
    ...rows.map((row) => Object.values(row).map((cell) => `${cell ?? '-'}`)),
  ];
  const widths = headings.map((_, index) =>
    lines.reduce((width, cells) => Math.max(width, cells[index]?.length ?? 0), 0),
  );
  for (const cells of lines) {
    const paddedCells = cells.map((cell, index) => cell.padEnd(widths[index] ?? 0));
    console.log(paddedCells.join('  ').trimEnd());
  }
}
