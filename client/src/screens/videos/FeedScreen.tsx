import type { StyleId } from '@eightcount/contract/schemas/styles';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StylePickerSheet } from '../../components/inputs/StylePicker';
import { useFeed, useFeedFilter } from '../../hooks/feed';
import { ThemeRoot } from '../../providers/theme';
import { FeedHeader } from './feed/FeedHeader';
import { FeedVideos } from './feed/FeedVideos';

export function FeedScreen(): ReactNode {
  const { t } = useTranslation(['videos', 'profiles']);
  const { navigate } = useNavigation();
  const isFocused = useIsFocused();
  const filter = useFeedFilter();
  const feed = useFeed(filter);
  /** Null while the sheet is closed. */
  const [pickedStyles, setPickedStyles] = useState<StyleId[] | null>(null);
  const pickStyles = (): void => setPickedStyles(filter.styleIds);

  function applyStyles(styleIds: StyleId[]): void {
    filter.setStyleIds(styleIds);
    setPickedStyles(null);
  }

  // No choice of styles fills a Following feed that already has them all.
  const emptyAction =
    filter.scope === 'following' && filter.styleIds.length === 0
      ? { label: t('profiles:following.find'), onPress: () => navigate('Search') }
      : { label: t('feed.pickStyles'), onPress: pickStyles };

  return (
    <ThemeRoot scheme="dark">
      {isFocused && <StatusBar style="light" />}
      <View className="flex-1 bg-black">
        <FeedHeader filter={filter} onPickStyles={pickStyles} />
        {/* Another filter or a restart gives another list, which opens at its top. */}
        <FeedVideos key={feed.key} feed={feed} emptyAction={emptyAction} />
      </View>
      {pickedStyles && (
        <StylePickerSheet value={pickedStyles} onChange={setPickedStyles} onClose={() => applyStyles(pickedStyles)} />
      )}
    </ThemeRoot>
  );
}
