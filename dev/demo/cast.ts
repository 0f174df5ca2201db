import type { StyleId } from '@eightcount/contract/schemas/styles';
import type { Choreography } from '../art/clip';
import { TEST_LOGINS } from '../logins';

interface DemoTeacher extends Choreography {
  email: string;
  displayName: string;
  bio: string;
  styles: StyleId[];
  caption: string;
}

/** Made-up people. Each teacher posts one clip, linked to their next class. */
export const TEACHERS = {
  theo: {
    email: TEST_LOGINS.teacher,
    displayName: 'Theo Marchand',
    bio: 'House head from Lyon. Footwork, jacking, and finding the groove before the steps.',
    styles: ['house'],
    caption: 'This week’s groove: step, knee, kick. Get it at half speed, then come and dance it with us.',
    look: { skin: '#8D5A3B', top: '#F4F1EA', flash: '#F14C41', trousers: '#171A2B', wall: ['#1B1F4B', '#6B4FD0'] },
    framesPerCount: 15,
    routine: ['stepLeft', 'stepRight', 'kneeUp', 'kick', 'stepLeft', 'drop', 'stepRight', 'point'],
  },
  amara: {
    email: 'amara@eightcount.example',
    displayName: 'Amara Nwosu',
    bio: 'Hip-hop and Afro. Big energy, clear counts, nobody left in the back row.',
    styles: ['hip-hop', 'afro'],
    caption: 'One eight, all bounce. Sit into the drop on 4.',
    look: { skin: '#5C3A26', top: '#FFD23F', flash: '#19C6B0', trousers: '#22202B', wall: ['#5A1230', '#E0603A'] },
    framesPerCount: 18,
    routine: ['stepRight', 'kneeUp', 'stepLeft', 'drop', 'wave', 'stepRight', 'kick', 'stand'],
  },
  jun: {
    email: 'jun@eightcount.example',
    displayName: 'Jun Takeda',
    bio: 'Popping, waving and tutting, from the first hit to your first battle.',
    styles: ['popping'],
    caption: 'Angles into a wave. Mirror me, and watch the orange arm.',
    look: { skin: '#E3B48C', top: '#F7F7F7', flash: '#FF8A1F', trousers: '#10222B', wall: ['#06262F', '#13868A'] },
    framesPerCount: 18,
    routine: ['angles', 'wave', 'angles', 'drop', 'stand', 'frame', 'wave', 'point'],
  },
  lucia: {
    email: 'lucia@eightcount.example',
    displayName: 'Lucía Ferrer',
    bio: 'Waacking and salsa. Come for the arms, stay for the drama.',
    styles: ['waacking'],
    caption: 'Frame the face, hit the pose, mean it.',
    look: { skin: '#C98A5E', top: '#17141F', flash: '#FFE066', trousers: '#F3E9F5', wall: ['#3A0B45', '#CE3D8E'] },
    framesPerCount: 15,
    routine: ['frame', 'point', 'frame', 'stepLeft', 'crown', 'wave', 'reach', 'point'],
  },
  ines: {
    email: 'ines@eightcount.example',
    displayName: 'Ines Vogel',
    bio: 'Twelve years on stage. Now I teach contemporary and ballet to adults.',
    styles: ['contemporary', 'ballet'],
    caption: 'Rise, reach, release. Let the breath lead each count.',
    look: { skin: '#F0C7A8', top: '#8C1D3F', flash: '#FFF3E0', trousers: '#1F2733', wall: ['#22364D', '#7FA6C4'] },
    framesPerCount: 20,
    routine: ['stand', 'crown', 'reach', 'drop', 'wave', 'kick', 'crown', 'reach'],
  },
} satisfies Record<string, DemoTeacher>;

export type TeacherName = keyof typeof TEACHERS;

export const CROWD = [
  'Zoë Hartmann',
  'Sam Adeyemi',
  'Mila Novak',
  'Jonas Weber',
  'Priya Raman',
  'Emre Kaya',
  'Charlotte-Amélie von Lindenberg',
  'Ben Fischer',
];
