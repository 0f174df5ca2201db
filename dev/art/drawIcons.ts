import { fileURLToPath } from 'node:url';
import palette from '@eightcount/client/src/theme/palette.json';
import sharp from 'sharp';

type Scheme = 'light' | 'dark';

/** An 8 that leans into a step, with the "1" of the count as its spotlight. */
function mark(scheme: Scheme, scale: number, ground = 'none'): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-512 -512 1024 1024">
    <rect x="-512" y="-512" width="1024" height="1024" fill="${ground}"/>
    <g transform="scale(${scale}) translate(-40 0) skewX(-9)" fill="none" stroke-width="104">
      <circle cy="-212" r="164" stroke="${palette.ink[scheme]}"/>
      <circle cy="166" r="214" stroke="${palette.accent[scheme]}"/>
      <circle cx="392" cy="362" r="70" fill="${palette.ink[scheme]}"/>
    </g>
  </svg>`;
}

const PICTURES = {
  icon: mark('dark', 0.76, palette.canvas.dark),
  'icon-foreground': mark('dark', 0.52),
  'splash-light': mark('light', 0.9),
  'splash-dark': mark('dark', 0.9),
};

for (const [name, svg] of Object.entries(PICTURES)) {
  await sharp(Buffer.from(svg)).toFile(fileURLToPath(new URL(`../../client/assets/${name}.png`, import.meta.url)));
}
