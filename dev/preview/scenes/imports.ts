import { linkPath } from '@eightcount/contract/links';
import { studioRoutes } from '@eightcount/contract/routes/studios';
import type { Hands, Scene } from '../scene';

const TIMETABLE = [
  'Title,Style,Level,Day,Start,Minutes,Room,Capacity,Price',
  'Waacking Drills,Waacking,advanced,Wednesday,7:15 PM,75,Annex,16,17.50',
  'Sunday Morning Tango for Couples,Tango,open,Sunday,9:45 AM,120,Annex,30,free',
];
const MISTAKES = ['Locking,Locking,open,Wednesday,8 PM,60,Annex,16,15', 'Stretch,Yoga,open,Friday,10 AM,60,Annex,0,15'];
const CLIENTS = [
  'Name,Email,Credits,Valid until',
  'Inès Roy,ines@example.com,7,2041-06-30',
  'Omar Aziz,omar@example.com,unlimited,31 Jan 2041',
  'Greta Lindqvist,greta@example.com,0,',
];

async function pickFile({ page, tap }: Hands, button: string, name: string, lines: string[]): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(button)]);
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });
}

export const importScenes: Scene[] = [
  {
    name: 'import',
    as: 'owner',
    link: async ({ logins }) => linkPath('Dashboard', (await logins.owner.call(studioRoutes.owned)).items[0]?.id),
    async play(hands) {
      const { tap, shoot } = hands;
      await tap('Import');
      await shoot('imports-choose');
      await pickFile(hands, 'Pick a CSV file', 'timetable.csv', [...TIMETABLE, ...MISTAKES]);
      await shoot('imports-problems');
      await pickFile(hands, 'Pick another file', 'timetable.csv', TIMETABLE);
      await shoot('imports-timetable');
      await tap('Back', 'Client list');
      await pickFile(hands, 'Pick a CSV file', 'clients.csv', CLIENTS);
      await shoot('imports-clients');
      // The button's name holds the number of passes, in either language.
      await tap('2 ');
      await shoot('imports-done');
    },
  },
];
