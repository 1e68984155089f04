import { isSecondTap } from '@/helpers/second-tap';

const tap = (timestamp, pageX) => isSecondTap({ nativeEvent: { timestamp, pageX, pageY: 700 } });

test('on a phone a second tap is one that comes soon and near', () => {
  expect([tap(1000, 200), tap(1150, 210), tap(1300, 300), tap(1900, 300)]).toEqual([
    false,
    true,
    false,
    false,
  ]);
});
