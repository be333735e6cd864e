const PALETTES = {
  day: { sky: "#BFE3F2", sun: "#FFD66B", hill: "#8CC08A", meadow: "#3F8452" },
  dusk: { sky: "#F2B896", sun: "#FFF1CF", hill: "#9A6C8F", meadow: "#4B3F6B" },
};

/** A landscape of 3000 × 4000 pixels, the size of a phone camera's picture, as a data URI. */
export function drawScene(time: keyof typeof PALETTES): string {
  const { sky, sun, hill, meadow } = PALETTES[time];
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="3000" height="4000" viewBox="0 0 30 40">
      <rect width="30" height="40" fill="${sky}"/>
      <circle cx="21" cy="14" r="3.5" fill="${sun}"/>
      <path d="M0 22Q9 15 18 22T30 22V40H0Z" fill="${hill}"/>
      <path d="M0 28Q12 30 19 26T30 25V40H0Z" fill="${meadow}"/>
      <path d="M8.6 29V21h.8v8Z" fill="#5B4030"/>
      <circle cx="9" cy="19.5" r="3.4" fill="${meadow}"/>
    </svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
