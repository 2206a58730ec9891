import { act, screen } from 'expo-router/testing-library';
import { createContext, use, useState } from 'react';
import { render } from '@testing-library/react-native';
import { byId, launch, wait } from '~/test-utils/app';
import { landOnKey, landOnRow, type } from '~/test-utils/fingers';
import { phone } from '~/test-utils/phone';
import { countRenders } from '~/test-utils/renders';

/** As on a phone, eight of the starter list's 14 rows are in view. */
beforeEach(() => (phone.listHeight = 450));

test('a key has few components to draw before its frame, and after it', async () => {
  await launch();
  await type('1');
  expect(await countRenders(() => landOnKey('key-2'))).toBeLessThanOrEqual(55);
  expect(await countRenders(wait)).toBeLessThanOrEqual(110);
});

test('a swap has few components to draw before its frame', async () => {
  await launch();
  const finger = await landOnRow('KWD');
  expect(await countRenders(finger.release)).toBeLessThanOrEqual(180);
});

test('the rows in view follow a key at once, and the rest and the labels a frame later', async () => {
  await launch();
  await landOnKey('key-2');
  expect(byId('amount-GBP')).toHaveTextContent('0.42');
  expect(byId('amount-JPY')).toHaveTextContent('4,326');
  await wait();
  expect(byId('amount-JPY')).toHaveTextContent('87');
  expect(byId('row-JPY')).toHaveAccessibleName(/ 87 yen/);
});

test('the screen has few views', async () => {
  await launch();
  const views = screen.root.findAll(({ type }) => typeof type === 'string');
  expect(views.length).toBeLessThanOrEqual(270);
});

test('the count includes a component that reads only a context', async () => {
  const Count = createContext(0);
  const Reader = () => use(Count) && null;
  const READER = <Reader />;
  let setCount;
  function Owner() {
    const state = useState(1);
    setCount = state[1];
    return <Count value={state[0]}>{READER}</Count>;
  }
  render(<Owner />);
  expect(await countRenders(() => act(() => setCount(2)))).toBe(2);
});
