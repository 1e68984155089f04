import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/core/card';
import { Icon } from '@/components/core/icon';
import { Text } from '@/components/core/text';
import { space, type IconName, type Tone } from '@/constants/theme';

/** One line of a list, behind an icon. */
export function Point(props: { icon: IconName; tone?: Tone; text: string }): ReactElement {
  return (
    <View style={styles.point}>
      <Icon name={props.icon} tone={props.tone} size={20} />
      <Text>{props.text}</Text>
    </View>
  );
}

/** A line of what a deletion takes. */
export function Loss({ text }: { text: string }): ReactElement {
  return <Point icon="close-circle" tone="danger" text={text} />;
}

interface TopicProps {
  title: string;
  children: ReactNode;
  testID?: string;
}

/** A card of text under a heading. */
export function Topic({ title, children, testID }: TopicProps): ReactElement {
  return (
    <Card padded testID={testID}>
      <Text variant="section" heading={2}>
        {title}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: space.m },
});
