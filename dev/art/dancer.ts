import type { Point, Pose } from './poses';

export interface Look {
  skin: string;
  top: string;
  /** One sleeve, one shoe and the cap, so that a mirrored picture looks different. */
  flash: string;
  trousers: string;
  wall: [top: string, bottom: string];
}

const LEG_BONE = 122;
const ARM_BONE = 80;

function toward([x, y]: Point, degrees: number, length: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [x + Math.sin(radians) * length, y + Math.cos(radians) * length];
}

const limb = (points: Point[], color: string, width: number): string =>
  `<polyline points="${points.join(' ')}" fill="none" stroke="${color}" stroke-width="${width}"/>`;

/** `side` is -1 on the picture's left. The knee bends outwards as far as the foot's place demands. */
function leg(hip: Point, target: Point, side: number, trousers: string, shoe: string): string {
  const [dx, dy] = [target[0] - hip[0], target[1] - hip[1]];
  const direction = (Math.atan2(dx, dy) * 180) / Math.PI;
  const bend = (Math.acos(Math.min(1, Math.hypot(dx, dy) / (2 * LEG_BONE))) * 180 * side) / Math.PI;
  const knee = toward(hip, direction + bend, LEG_BONE);
  const [x, y] = toward(knee, direction - bend, LEG_BONE);
  return (
    limb([hip, knee], trousers, 46) +
    limb([knee, [x, y - 12]], trousers, 38) +
    limb(
      [
        [x - side * 4, y + 8],
        [x + side * 26, y + 10],
      ],
      shoe,
      24,
    )
  );
}

function arm(shoulder: Point, [upper, fore]: Point, side: number, sleeve: string, skin: string): string {
  const elbow = toward(shoulder, upper * side, ARM_BONE);
  const hand = toward(elbow, fore * side, ARM_BONE);
  return limb([elbow, hand], skin, 21) + limb([hand, hand], skin, 27) + limb([shoulder, elbow], sleeve, 32);
}

/** The dancer as SVG, around the origin on the floor. */
export function drawDancer(pose: Pose, { skin, top, flash, trousers }: Look): string {
  const neck = toward(pose.hip, 180 - pose.lean, 146);
  const beside = (point: Point, distance: number): Point => toward(point, 90 - pose.lean, distance);
  const waist = toward(pose.hip, 180 - pose.lean, 18);
  const torso = [beside(neck, -36), beside(neck, 36), beside(waist, 28), beside(waist, -28)];

  return `<g stroke-linecap="round" stroke-linejoin="round">
    <ellipse cx="${pose.hip[0]}" cy="22" rx="140" ry="17" opacity="0.28"/>
    ${leg(beside(pose.hip, -19), pose.leftFoot, -1, trousers, '#FFF')}
    ${leg(beside(pose.hip, 19), pose.rightFoot, 1, trousers, flash)}
    <polygon points="${torso.join(' ')}" fill="${top}" stroke="${top}" stroke-width="28"/>
    <g transform="translate(${neck.join(' ')}) rotate(${pose.lean * 1.6})">
      ${limb(
        [
          [0, -12],
          [0, -36],
        ],
        skin,
        24,
      )}
      <ellipse cy="-58" rx="32" ry="36" fill="${skin}"/>
      <path d="M-33 -68 a33 33 0 0 1 66 0 h26 v4 h-92 z" fill="${flash}" stroke="${flash}" stroke-width="5"/>
    </g>
    ${arm(beside(neck, -42), pose.leftArm, -1, top, skin)}
    ${arm(beside(neck, 42), pose.rightArm, 1, flash, skin)}
  </g>`;
}

/** A studio with a pool of light on its floor. `view` is an SVG viewBox around the floor's middle. */
export function drawStudio(
  look: Look,
  view: [x: number, y: number, width: number, height: number],
  content: string,
): Buffer {
  const windows = [-700, -460, -220, 420].map((x) => `<path d="M${x} -170 v-330 a65 65 0 0 1 130 0 v330 z"/>`);

  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${view[2]}" height="${view[3]}" viewBox="${view.join(' ')}">
    <linearGradient id="wall" x2="0" y2="1">
      <stop stop-color="${look.wall[0]}"/><stop offset="0.6" stop-color="${look.wall[1]}"/>
    </linearGradient>
    <rect x="-800" y="-700" width="1600" height="1100" fill="url(#wall)"/>
    <g fill="#FFF" opacity="0.1">${windows.join('')}</g>
    <rect x="-800" y="-70" width="1600" height="500" opacity="0.42"/>
    <ellipse cy="24" rx="250" ry="54" fill="#FFF" opacity="0.12"/>
    ${content}
  </svg>`);
}
