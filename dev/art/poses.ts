export type Point = [x: number, y: number];

/** Lengths are in pixels from the middle of the floor, and angles in degrees from hanging down, outwards. */
export interface Pose {
  hip: Point;
  lean: number;
  /** Upper arm and forearm, on the picture's left and right. */
  leftArm: Point;
  rightArm: Point;
  leftFoot: Point;
  rightFoot: Point;
}

const STAND: Pose = {
  hip: [0, -232],
  lean: 0,
  leftArm: [14, 8],
  rightArm: [14, 8],
  leftFoot: [-44, 0],
  rightFoot: [44, 0],
};

export const POSES = {
  stand: STAND,
  stepLeft: {
    hip: [-52, -208],
    lean: -9,
    leftArm: [40, -70],
    rightArm: [55, 130],
    leftFoot: [-118, 0],
    rightFoot: [40, 0],
  },
  stepRight: {
    hip: [52, -208],
    lean: 9,
    leftArm: [70, 20],
    rightArm: [25, -95],
    leftFoot: [-40, 0],
    rightFoot: [118, 0],
  },
  kneeUp: { ...STAND, hip: [-24, -234], lean: -7, leftArm: [80, 165], rightArm: [38, -30], rightFoot: [34, -112] },
  kick: {
    hip: [-30, -222],
    lean: -17,
    leftArm: [118, 130],
    rightArm: [70, 84],
    leftFoot: [-50, 0],
    rightFoot: [186, -104],
  },
  point: { ...STAND, hip: [-26, -222], lean: 11, leftArm: [48, -48], rightArm: [146, 150], rightFoot: [92, 0] },
  drop: { hip: [0, -150], lean: 4, leftArm: [62, -52], rightArm: [88, 92], leftFoot: [-102, 0], rightFoot: [102, 0] },
  angles: { ...STAND, hip: [0, -212], leftArm: [90, 180], rightArm: [90, 0], leftFoot: [-72, 0], rightFoot: [72, 0] },
  wave: {
    ...STAND,
    hip: [20, -218],
    lean: -6,
    leftArm: [66, 118],
    rightArm: [116, 62],
    leftFoot: [-72, 0],
    rightFoot: [72, 0],
  },
  frame: { ...STAND, hip: [34, -226], lean: -12, leftArm: [156, 262], rightArm: [64, 206], leftFoot: [-70, 0] },
  crown: {
    hip: [0, -250],
    lean: 0,
    leftArm: [148, 214],
    rightArm: [148, 214],
    leftFoot: [-12, -10],
    rightFoot: [8, -122],
  },
  reach: {
    hip: [-56, -196],
    lean: -27,
    leftArm: [66, 80],
    rightArm: [188, 226],
    leftFoot: [-104, 0],
    rightFoot: [112, 0],
  },
} satisfies Record<string, Pose>;

export type PoseName = keyof typeof POSES;

const BOUNCE = 12;

/** The pose at some count of a routine. The dancer lands on each count, and rises between two. */
export function poseAt(routine: PoseName[], count: number): Pose {
  const poseOn = (beat: number): Pose => POSES[routine[beat % routine.length] ?? 'stand'];
  const [from, to] = [poseOn(Math.floor(count)), poseOn(Math.floor(count) + 1)];
  const eased = (1 - Math.cos(Math.PI * (count % 1) ** 1.4)) / 2;
  const mix = (a: number, b: number): number => a + (b - a) * eased;
  const between = (part: Exclude<keyof Pose, 'lean'>): Point => [
    mix(from[part][0], to[part][0]),
    mix(from[part][1], to[part][1]),
  ];
  const [hipX, hipY] = between('hip');

  return {
    hip: [hipX, hipY - BOUNCE * Math.sin(Math.PI * (count % 1))],
    lean: mix(from.lean, to.lean),
    leftArm: between('leftArm'),
    rightArm: between('rightArm'),
    leftFoot: between('leftFoot'),
    rightFoot: between('rightFoot'),
  };
}
