import { mayPostVideos } from '@eightcount/contract/rules/videos';
import type { FeedScope } from '@eightcount/contract/schemas/videos';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/buttons/IconButton';
import { TAB_ROLE } from '../../../components/buttons/Segments';
import { ConnectionBanner } from '../../../components/feedback/ConnectionBanner';
import { Icon } from '../../../components/text/Icon';
import { Text } from '../../../components/text/Text';
import { useFormat } from '../../../core/format';
import type { FeedFilter } from '../../../hooks/feed';
import { useMe } from '../../../hooks/users';
import { useTheme } from '../../../providers/theme';
import { useIsOnline } from '../../../stores/connection';

interface Props {
  filter: FeedFilter;
  onPickStyles(): void;
}

function ScopeTab({ scope, filter }: { scope: FeedScope; filter: FeedFilter }): ReactNode {
  const { t } = useTranslation('videos', { keyPrefix: 'feed' });
  const isSelected = filter.scope === scope;

  return (
    <Pressable
      role={TAB_ROLE}
      aria-label={t(scope)}
      aria-selected={isSelected}
      onPress={() => filter.setScope(scope)}
      className="min-h-12 min-w-12 items-center justify-center gap-1 px-3 pt-1.5 active:opacity-60"
    >
      <Text variant="strong" color={isSelected ? 'white' : 'quiet'} maxFontSizeMultiplier={1.4}>
        {t(scope)}
      </Text>
      <View className={`h-[3px] w-6 rounded-full bg-white ${isSelected ? '' : 'opacity-0'}`} />
    </Pressable>
  );
}

function StylesButton({ filter: { styleIds }, onPickStyles }: Props): ReactNode {
  const { t } = useTranslation('videos', { keyPrefix: 'feed' });
  const format = useFormat();

  return (
    <Pressable
      role="button"
      aria-label={t('filter')}
      aria-valuetext={styleIds.map(format.style).join(', ') || t('everyStyle')}
      onPress={onPickStyles}
      className="h-12 w-12 items-center justify-center active:opacity-60"
    >
      <Icon name="tune-variant" size={26} />
      {styleIds.length > 0 && (
        <View className="absolute right-0.5 top-1 h-5 min-w-5 items-center justify-center rounded-full bg-white px-1">
          <Text variant="caption" color="black" allowFontScaling={false}>
            {styleIds.length}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

/** Lies over the top of the video. Offline there is nothing to filter, and a banner takes its place. */
export function FeedHeader({ filter, onPickStyles }: Props): ReactNode {
  const { t } = useTranslation('videos');
  const { navigate } = useNavigation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const mayPost = mayPostVideos(useMe());

  return (
    <View pointerEvents="box-none" className="absolute inset-x-0 top-0 z-10 pb-8" style={{ paddingTop: insets.top }}>
      <LinearGradient
        pointerEvents="none"
        colors={[colors.scrim, 'transparent']}
        locations={[0.35, 1]}
        style={StyleSheet.absoluteFill}
      />
      <ConnectionBanner offlineText={t('feed.offline')} />
      {isOnline && (
        <View pointerEvents="box-none" className="flex-row items-center justify-between px-2.5 pt-1">
          <View className="w-12">
            {mayPost && (
              <IconButton icon="plus-box-outline" label={t('upload.title')} onPress={() => navigate('Upload', {})} />
            )}
          </View>
          <View role="tablist" className="flex-row">
            <ScopeTab scope="following" filter={filter} />
            <ScopeTab scope="all" filter={filter} />
          </View>
          <StylesButton filter={filter} onPickStyles={onPickStyles} />
        </View>
      )}
    </View>
  );
}
