import { type ReactElement } from 'react';
import { discs } from '@/constants/theme';
import { Disc } from '../core/icon';

const COLOURS = Object.values(discs);

/** A person's initial, in a colour that follows from their name. A removed person has none. */
export function PersonDisc({ name }: { name: string | undefined }): ReactElement {
  if (name === undefined) return <Disc colour={discs.slate} icon="person-remove" />;
  const letters = [...name];
  const sum = letters.reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return (
    <Disc
      colour={COLOURS[sum % COLOURS.length] ?? discs.slate}
      letter={letters[0]?.toUpperCase()}
    />
  );
}
