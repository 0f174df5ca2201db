import { linkPath } from '@eightcount/contract/links';
import type { Demo } from '../../demo/seed';
import type { Scene } from '../scene';

const link = ({ videoIds }: Demo): string => `${linkPath('Training', videoIds[0])}?atSec=5.1`;

export const trainingScenes: Scene[] = [
  {
    name: 'player',
    as: 'dancer',
    link,
    async play({ tap, type, shoot }) {
      await tap('Mirror');
      await shoot('training-player');
      await tap('Loop', 'Set B');
      await shoot('training-loop');
      await tap('Sections', 'Add section');
      await type('Name', 'The kick');
      await shoot('training-section-name');
      await tap('Save');
      await shoot('training-sections');
      await tap('Close', 'More');
      await shoot('training-menu');
      await tap('Close', 'Hide controls');
      await shoot('training-full-screen');
    },
  },
  {
    name: 'player-tools',
    as: 'teacher',
    link,
    async play({ tap, shoot }) {
      await tap('Tools');
      await shoot('training-tools');
      await tap('Adjust the counts');
      await shoot('training-counts-editor');
      await tap('Save', 'Loop', 'Tools', 'Speed ladder');
      await shoot('training-ladder');
      await tap('Self view');
      await shoot('training-every-tool');
    },
  },
];
