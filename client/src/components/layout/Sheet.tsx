import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeRoot, useTheme } from '../../providers/theme';
import { IconButton } from '../buttons/IconButton';
import { ToastHost } from '../feedback/ToastHost';
import { Text } from '../text/Text';

interface Props {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  /** Takes the whole height, for content that grows as the user types. */
  isTall?: boolean;
  children: ReactNode;
}

/** Open for as long as it is mounted. iOS shows a second sheet only if it is nested in the first. */
export function Sheet({ title, onClose, footer, isTall = false, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <ThemeRoot scheme={scheme}>
        <Pressable accessible={false} aria-hidden className="absolute inset-0 bg-scrim" onPress={onClose} />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + 24 }}
        >
          <View
            className={`shrink rounded-t-3xl bg-canvas ${isTall ? 'grow' : ''}`}
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center pb-1 pl-4 pr-1 pt-2">
              <Text variant="heading" className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" label={t('close')} onPress={onClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 px-4 pb-4 pt-1">
              {children}
            </ScrollView>
            {footer && <View className="gap-2 px-4 pb-3 pt-1">{footer}</View>}
          </View>
        </KeyboardAvoidingView>
        {/* A modal covers the app's own toasts. */}
        <ToastHost />
      </ThemeRoot>
    </Modal>
  );
}
