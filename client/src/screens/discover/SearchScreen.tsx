import type { SearchResult } from '@eightcount/contract/schemas/discover';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { SearchBox } from '../../components/inputs/TextBox';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { useSearch } from '../../hooks/discover';
import { ProfileGroup } from '../profiles/ProfileRow';
import { SessionLink } from './SessionLink';

function Results({ results }: { results: SearchResult[] }): ReactNode {
  const { t } = useTranslation(['discover', 'profiles']);
  const profiles = results.filter((result) => result.kind !== 'session');
  const sessions = results.filter((result) => result.kind === 'session');

  if (results.length === 0) return <EmptyState icon="magnify-close" text={t('search.none')} />;
  return (
    <>
      <ProfileGroup title={t('profiles:teachers')} profiles={profiles.filter(({ kind }) => kind === 'teacher')} />
      <ProfileGroup title={t('profiles:studios')} profiles={profiles.filter(({ kind }) => kind === 'studio')} />
      {sessions.length > 0 && (
        <Section title={t('sessions')}>
          {sessions.map(({ id, session }) => (
            <SessionLink key={id} session={session} placeNote={session.studio.address} />
          ))}
        </Section>
      )}
    </>
  );
}

export function SearchScreen(): ReactNode {
  const { t } = useTranslation('discover');
  const [typed, setTyped] = useState('');
  const search = useSearch(typed);

  return (
    <Screen title={t('search.title')}>
      <SearchBox label={t('search.label')} value={typed} onChangeText={setTyped} autoFocus />
      {/* It doesn't grow, so that a message stands above the keyboard. */}
      <View className="gap-5">
        {typed.trim() === '' ? (
          <EmptyState icon="magnify" text={t('search.prompt')} />
        ) : (
          <Loaded from={search}>{({ items }) => <Results results={items} />}</Loaded>
        )}
      </View>
    </Screen>
  );
}
