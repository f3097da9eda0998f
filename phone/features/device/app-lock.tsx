import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { LockScreen } from './lock-screen.tsx';
import { useAppLock } from './use-app-lock.ts';

/** Covers an open sheet too. iOS cannot present a second modal beside it. */
function LockOverlay({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation('device');
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      aria-label={t('lock.title')}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}

/** Hides `children` while locked but keeps them mounted, so that a form keeps its input. */
export function AppLock({ children }: PropsWithChildren): ReactNode {
  const { isLocked, unlockApp } = useAppLock();
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.content, isLocked && styles.hidden]}
      >
        {children}
      </View>
      {isLocked && (
        <LockOverlay>
          <LockScreen onUnlock={() => void unlockApp()} />
        </LockOverlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
