export const LABEL_FONT_SIZE = 11;
/** The width of Montserrat's digits, which is above its average. */
const GLYPH_WIDTH = LABEL_FONT_SIZE * 0.64;
const MIN_LABEL_GAP = 3;

export interface AxisLabel {
  text: string;
  /** The horizontal centre. */
  x: number;
}

export function estimateLabelWidth(text: string): number {
  return text.length * GLYPH_WIDTH;
}

/** Moves `labels` (left to right) inside `width`, then keeps the last and every nth before it so that none overlap. */
export function fitLabels(
  labels: readonly AxisLabel[],
  width: number,
): AxisLabel[] {
  const clampedLabels = labels.map(({ text, x }) => {
    const halfWidth = estimateLabelWidth(text) / 2;
    return { text, x: Math.min(Math.max(x, halfWidth), width - halfWidth) };
  });
  for (let stride = 1; stride < labels.length; stride += 1) {
    const selection = clampedLabels.filter(
      (_, index) => (labels.length - 1 - index) % stride === 0,
    );
    if (!hasOverlap(selection)) return selection;
  }
  return clampedLabels.slice(-1);
}

function hasOverlap(labels: readonly AxisLabel[]): boolean {
  return labels.some((label, index) => {
    const next = labels[index + 1];
    return (
      next !== undefined &&
      next.x - label.x <
        estimateLabelWidth(label.text + next.text) / 2 + MIN_LABEL_GAP
    );
  });
}
