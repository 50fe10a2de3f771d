// SVG pictures of freight, for the preview's camera and the seed's proofs of delivery.
const WIDTH = 1200;
const HEIGHT = 1600;
const FLOOR_Y = 1020;
const BAR_WIDTHS = [2, 1, 1, 3, 1, 2, 2, 1, 3, 1, 1, 2, 1, 3, 2, 1, 1, 2, 3, 1, 2, 1, 1, 3, 1, 2, 1, 2];

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({length: count}, (_value, index) => drawShape(index)).join('');
}

function drawRect(x: number, y: number, width: number, height: number, fill: string, opacity = 1): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" opacity="${opacity}"/>`;
}

function drawLabel(x: number, y: number, scale: number): string {
  const bars = BAR_WIDTHS.map((width, index) => drawRect(10 + index * 4, 34, width, 36, '#16181d')).join('');
  const textLines =
    drawRect(10, 9, 62, 6, '#16181d') + drawRect(10, 20, 92, 3, '#777') + drawRect(26, 75, 80, 3, '#444');
  return `<g transform="translate(${x} ${y}) scale(${scale})">${drawRect(0, 0, 132, 86, '#fbfaf6')}${textLines}${bars}</g>`;
}

function drawCarton(x: number, y: number, index: number): string {
  return [
    drawRect(x, y, 256, 196, index % 2 === 0 ? '#c99a62' : '#bf8e55'),
    drawRect(x, y, 256, 196, 'url(#shade)'),
    drawRect(x + 108, y, 40, 70, '#e6c897'),
    drawLabel(x + 132, y + 104, 0.8),
  ].join('');
}

function drawDrum(x: number): string {
  return [
    `<rect x="${x}" y="800" width="250" height="420" rx="18" fill="url(#steel)"/>`,
    repeatShape(4, index => drawRect(x - 4, 800 + index * 135, 258, 14, '#123a80')),
    `<path d="M${x + 125} 958l52 52-52 52-52-52z" fill="#d9261c" stroke="#fff" stroke-width="5"/>`,
    drawLabel(x + 72, 1110, 0.8),
  ].join('');
}

function drawPallet(): string {
  return [
    '<ellipse cx="610" cy="1335" rx="500" ry="46" opacity=".45" filter="url(#blur)"/>',
    drawRect(200, 1246, 800, 62, '#2b2622'),
    repeatShape(3, index => drawRect(190 + index * 355, 1246, 110, 62, '#b48d58')),
    drawRect(190, 1220, 820, 28, '#dcb982'),
    drawRect(190, 1306, 820, 24, '#cfa970'),
  ].join('');
}

function drawLoadingBay(wallColor: string, doorColor: string): string {
  return [
    drawRect(0, 0, WIDTH, FLOOR_Y, wallColor),
    drawRect(110, 130, 980, FLOOR_Y - 130, '#2f3640'),
    repeatShape(10, index => drawRect(140, 160 + index * 86, 920, 81, doorColor)),
    repeatShape(4, index => drawRect(190 + index * 215, 346, 175, 52, '#22303f')),
    drawRect(0, FLOOR_Y, WIDTH, HEIGHT - FLOOR_Y, 'url(#floor)'),
    `<path d="M130 ${FLOOR_Y}L-90 ${HEIGHT}M1070 ${FLOOR_Y}L1290 ${HEIGHT}" stroke="#e9b824" stroke-width="22"/>`,
    repeatShape(2, side =>
      repeatShape(5, index =>
        drawRect(36 + side * 1080, 760 + index * 60, 48, 60, index % 2 === 0 ? '#f2bf22' : '#23262b'),
      ),
    ),
  ].join('');
}

function createPicture(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 ${WIDTH} ${HEIGHT}">
    <linearGradient id="floor" x2="0" y2="1"><stop stop-color="#74787d"/><stop offset="1" stop-color="#aaadb0"/></linearGradient>
    <linearGradient id="shade" x2=".4" y2="1"><stop stop-opacity="0"/><stop offset="1" stop-opacity=".2"/></linearGradient>
    <linearGradient id="steel"><stop stop-color="#16479c"/><stop offset=".3" stop-color="#4b86e6"/><stop offset="1" stop-color="#10336f"/></linearGradient>
    <radialGradient id="vignette" r=".75"><stop offset=".55" stop-opacity="0"/><stop offset="1" stop-opacity=".4"/></radialGradient>
    <filter id="blur" y="-1" height="3"><feGaussianBlur stdDeviation="18"/></filter>
    ${content}${drawRect(0, 0, WIDTH, HEIGHT, 'url(#vignette)')}
  </svg>`;
}

const CARTON_STACK =
  drawRect(212, 624, 774, 596, '#4a3620') +
  repeatShape(9, index => drawCarton(210 + (index % 3) * 261, 622 + Math.floor(index / 3) * 201, index));

export const GOODS_PICTURES = {
  cartons: createPicture(drawLoadingBay('#c8ccd1', '#8c99a8') + drawPallet() + CARTON_STACK),
  drums: createPicture(
    drawLoadingBay('#d6cbb8', '#b9bec4') +
      drawPallet() +
      repeatShape(3, index => drawDrum(208 + index * 267)),
  ),
  label: createPicture(
    drawRect(0, 0, WIDTH, HEIGHT, '#c4955d') +
      drawRect(500, 0, 200, 420, '#e6c897') +
      drawLabel(237, 500, 5.5),
  ),
};
