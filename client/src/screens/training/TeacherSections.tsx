import type { Breakdown } from '@eightcount/contract/schemas/training';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { SectionRow } from './SectionRow';

export function TeacherSections({ breakdown, onJump }: { breakdown: Breakdown | null; onJump(): void }): ReactNode {
  const { t } = useTranslation('training');
  return (
    <MenuGroup title={t('breakdown.title')}>
      {breakdown?.sections.map((section) => (
        <SectionRow key={section.id} section={section} onJump={onJump} />
      ))}
    </MenuGroup>
  );
}
