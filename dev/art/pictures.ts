import sharp from 'sharp';
import { drawDancer, drawStudio, type Look } from './dancer';
import { POSES } from './poses';

export function drawPortrait(look: Look): Promise<Buffer> {
  return sharp(drawStudio(look, [-165, -560, 340, 340], drawDancer(POSES.point, look)), { density: 108 })
    .jpeg()
    .toBuffer();
}

export function drawClassPicture(looks: [Look, Look, Look]): Promise<Buffer> {
  const poses = [POSES.point, POSES.kneeUp, POSES.wave];
  const places = [0, -330, 330];
  const dancers = looks.map(
    (look, index) => `<g transform="translate(${places[index]})">${drawDancer(poses[index] ?? POSES.stand, look)}</g>`,
  );
  return sharp(drawStudio(looks[0], [-720, -660, 1440, 810], dancers.join('')))
    .jpeg()
    .toBuffer();
}
