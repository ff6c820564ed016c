import sharp from 'sharp';

/** Returns a JPEG of a printed page with two problems that the built-in OCR reads. */
export function createWorksheetPhoto(): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600">
    <g font-family="sans-serif" font-size="48">
      <text x="120" y="300">1. 12 + 7 =</text>
      <text x="120" y="500">2. 45 + 38 =</text>
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: 'white' }).jpeg().toBuffer();
}
