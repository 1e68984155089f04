import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, wash, type IconName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Icon } from '../core/icon';
import { Text } from '../core/text';

interface Props {
  text: string;
  tone?: 'accent' | 'warning' | 'danger';
  icon?: IconName;
  /** A small button under the text. */
  children?: ReactNode;
  testID?: string;
}

/** A remark that stays on the page. */
export function Banner({ text, tone = 'accent', icon, children, testID }: Props): ReactElement {
  const backgroundColor = wash(usePalette()[tone === 'warning' ? 'amber' : tone]);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor }]}
      testID={testID}
    >
      <Icon
        name={icon ?? (tone === 'accent' ? 'information-circle' : 'alert-circle')}
        tone={tone}
        size={20}
      />
      <View style={styles.body}>
        <Text variant="secondary">{text}</Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: space.m, padding: space.gutter, borderRadius: radius.chip },
  body: { flex: 1, gap: space.s, alignItems: 'flex-start', justifyContent: 'center' },
});
