import type { Level, SessionKind } from '@eightcount/contract/schemas/sessions';
import type { StyleId } from '@eightcount/contract/schemas/styles';
import { TEST_LOGINS } from '../logins';
import type { TeacherName } from './cast';

type Course = [title: string, style: StyleId, level: Level, teacher: TeacherName, weekdays: number[], time: string];
type Special = [
  title: string,
  style: StyleId,
  kind: SessionKind,
  teacher: TeacherName,
  time: string,
  priceCents: number,
];

export interface DemoStudio {
  owner: { email: string; displayName: string };
  details: { name: string; bio: string; address: string; lat: number; lng: number };
  pictured: [TeacherName, TeacherName, TeacherName];
  priceCents: number;
  /** Weekly classes by room. Monday is 1. */
  rooms: Record<string, Course[]>;
  /** One-offs on the Saturdays of last week and next week. */
  specials: Special[];
}

/** Made-up studios. The first is that of the owner's login. */
export const STUDIOS: [DemoStudio, ...DemoStudio[]] = [
  {
    owner: { email: TEST_LOGINS.owner, displayName: 'Olivia Brandt' },
    details: {
      name: 'Studio Nachtfalter',
      bio: 'Two sprung floors in a Mitte backyard. Street and club styles for grown-ups, from first steps to the cypher.',
      address: 'Brunnenstraße 190, 10119 Berlin',
      lat: 52.5312,
      lng: 13.4003,
    },
    pictured: ['theo', 'amara', 'jun'],
    priceCents: 1500,
    rooms: {
      'Main floor': [
        ['House Foundations', 'house', 'beginner', 'theo', [1, 4], '18:00'],
        ['Hip-Hop Grooves', 'hip-hop', 'open', 'amara', [2, 5], '18:30'],
        ['House Footwork Lab', 'house', 'advanced', 'theo', [3], '19:30'],
        ['Afro Sunday', 'afro', 'open', 'amara', [7], '12:00'],
      ],
      Loft: [
        ['Popping Basics', 'popping', 'beginner', 'jun', [1, 6], '18:30'],
        ['Waacking', 'waacking', 'intermediate', 'lucia', [4], '19:30'],
      ],
    },
    specials: [['Lofting and Floorwork', 'house', 'workshop', 'theo', '14:00', 3500]],
  },
  {
    owner: { email: 'marta@eightcount.example', displayName: 'Marta Keller' },
    details: {
      name: 'Tanzboden am Kanal',
      bio: 'Daylight, live piano on Saturdays, and ballet and contemporary for adults at any stage.',
      address: 'Paul-Lincke-Ufer 30, 10999 Berlin',
      lat: 52.4953,
      lng: 13.4259,
    },
    pictured: ['ines', 'lucia', 'theo'],
    priceCents: 1850,
    rooms: {
      Saal: [
        ['Contemporary Flow', 'contemporary', 'open', 'ines', [2, 4], '19:00'],
        ['Ballet for Adults', 'ballet', 'beginner', 'ines', [3, 6], '10:00'],
        ['House for Contemporary Dancers', 'house', 'intermediate', 'theo', [5], '20:00'],
      ],
    },
    specials: [['Improvisation Jam', 'contemporary', 'event', 'ines', '17:00', 0]],
  },
  {
    owner: { email: 'rafa@eightcount.example', displayName: 'Rafael Montes' },
    details: {
      name: 'Casa Clave',
      bio: 'Salsa and bachata in Friedrichshain. No partner needed.',
      address: 'Revaler Straße 12, 10245 Berlin',
      lat: 52.5081,
      lng: 13.4548,
    },
    pictured: ['lucia', 'jun', 'amara'],
    priceCents: 1200,
    rooms: {
      Sala: [
        ['Salsa en línea', 'salsa', 'intermediate', 'lucia', [1, 3], '20:15'],
        ['Bachata from Zero', 'bachata', 'beginner', 'lucia', [5, 7], '19:00'],
      ],
    },
    specials: [['Noche Social', 'salsa', 'event', 'lucia', '21:00', 800]],
  },
];
