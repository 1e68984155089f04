import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type IconName } from '@/constants/theme';
import { Card } from '../core/card';
import { Icon } from '../core/icon';
import { Text } from '../core/text';

interface Props {
  icon: IconName;
  title: string;
  body?: string;
  /** The button that says what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, children }: Props): ReactElement {
  return (
    <Card padded style={styles.empty}>
      <Icon name={icon} tone="muted" size={36} />
      <Text variant="section" align="center">
        {title}
      </Text>
      {body !== undefined && (
        <Text variant="secondary" tone="muted" align="center">
          {body}
        </Text>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ empty: { alignItems: 'center', paddingVertical: space.xl } });
