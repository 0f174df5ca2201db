import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../buttons/IconButton';
import { ConnectionBanner } from '../feedback/ConnectionBanner';
import { PullToRefresh } from '../feedback/PullToRefresh';
import { Text } from '../text/Text';

export const GUTTER = 16;

export interface ScreenProps {
  title: string;
  /** A tab has a large title, no way back, and the tab bar below it. */
  isTab?: boolean;
  /** Replaces going back. Null shows no back button. */
  onBack?: (() => void) | null;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
  /** Stays within the thumb's reach, and above the keyboard. */
  footer?: ReactNode;
  /** Turn it off when the content is a list, which scrolls and pads itself. */
  scrolls?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

function Header({
  title,
  isTab,
  onBack,
  actions,
}: Pick<ScreenProps, 'title' | 'isTab' | 'onBack' | 'actions'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasBack = !isTab && onBack !== null;

  return (
    <View className={`min-h-14 flex-row items-center pr-1 ${hasBack ? 'pl-1' : 'pl-4'}`}>
      {hasBack && <IconButton icon="arrow-left" label={t('back')} onPress={onBack ?? navigation.goBack} />}
      <Text variant={isTab ? 'title' : 'heading'} numberOfLines={1} maxFontSizeMultiplier={1.3} className="flex-1 pr-2">
        {title}
      </Text>
      {actions}
    </View>
  );
}

/** The frame of a screen: safe areas, header, offline banner, scrolling and keyboard. */
export function Screen({ footer, scrolls = true, onRefresh, children, ...header }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = header.isTab ? 0 : insets.bottom;

  return (
    <View className="flex-1 bg-canvas" style={{ paddingTop: insets.top, paddingBottom: bottomInset }}>
      <Header {...header} />
      <ConnectionBanner />
      {scrolls ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + 2 * GUTTER}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1, padding: GUTTER, paddingTop: 8, gap: 20 }}
          refreshControl={onRefresh && <PullToRefresh refresh={onRefresh} />}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            className="gap-2 border-t border-line bg-canvas px-4 py-3"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
