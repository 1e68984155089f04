import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Modal, Platform, StyleSheet, View } from 'react-native';
import { Directed } from '@/components/core/direction';
import { Text } from '@/components/core/text';
import { Button } from '@/components/ui/button';
import { space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useAccount } from '@/state/account';
import { finishErase } from '@/state/erase';

function Erasing(): ReactElement {
  const { t } = useTranslation();
  const { page, accent } = usePalette();
  const [failed, setFailed] = useState(false);
  // The erase may be one that a crash, or a closed tab, left half done.
  useEffect(() => {
    if (!failed) finishErase().catch(() => setFailed(true));
  }, [failed]);
  return (
    <View
      accessibilityViewIsModal
      role="alert"
      style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: page }]}
      testID="erasing"
    >
      {!failed && <ActivityIndicator aria-hidden color={accent} />}
      <Text align="center">{t(failed ? 'account.eraseFailed' : 'account.erasing')}</Text>
      {failed && (
        <Button title={t('common.retry')} onPress={() => setFailed(false)} testID="retry-erase" />
      )}
    </View>
  );
}

/** Hides the app while an erase is under way, since whatever was entered then would be lost. */
export function EraseCover(): ReactElement | null {
  const { t } = useTranslation();
  if (!useAccount((account) => account.erasing)) return null;
  // iOS shows one modal at a time, and a sheet may be open. There the view itself is modal.
  if (Platform.OS === 'ios') return <Erasing />;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={t('account.erasing')}>
      <Directed>
        <Erasing />
      </Directed>
    </Modal>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', padding: space.xl, gap: space.gutter },
});
