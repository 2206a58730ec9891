import { screen } from 'expo-router/testing-library';
import { Dimensions, StyleSheet } from 'react-native';
import { byId, launch, press } from '~/test-utils/app';
import { swipe, type } from '~/test-utils/fingers';
import { phone, WINDOW } from '~/test-utils/phone';
import { startQuote } from '~/test-utils/quotes';
import { INSETS } from '~/test-utils/safeArea';
import { viewsHolding } from '~/test-utils/tree';

const TARGET_ROLES = /^(button|link|radio|switch|searchbox)$/;

/** The height that a view's styles, or its content's, hold it to on a phone. */
function leastHeight(view) {
  const { height = 0, minHeight = 0 } = StyleSheet.flatten(view.props?.style) ?? {};
  return Math.max(height, minHeight, ...(view.children ?? []).map(leastHeight));
}

const isSmall = (view) => leastHeight(view) < 44 || StyleSheet.flatten(view.props.style).width < 44;

async function compareTwoOffers() {
  await startQuote('send AED', '100>1>5');
  await press('quote-another');
  await type('1.03');
}

describe.each([
  [844, 'en-QA'],
  [568, 'en-QA'],
  [568, 'ar-QA'],
  [280, 'en-QA'],
])('in a window %d points tall, in %s', (height, languageTag) => {
  test.each(['/', '/add', '/base', '/settings', '/quote'])(
    "every target on %s is at least 44 of the phone's points",
    async (path) => {
      phone.languageTag = languageTag;
      Dimensions.set({ window: { ...WINDOW, height } });
      await launch({}, path);
      if (path === '/') await swipe('AED');
      if (path === '/quote') await compareTwoOffers();
      const targets = screen.root.findAll(
        ({ type, props }) => typeof type === 'string' && TARGET_ROLES.test(props.role)
      );
      expect(targets.length).toBeGreaterThan(10);
      expect(targets.filter(isSmall).map(({ props }) => props.testID)).toEqual([]);
    }
  );
});

const paddingsAround = (testId, side) =>
  viewsHolding(byId(testId)).map(({ props }) => StyleSheet.flatten(props.style)?.[side]);

test('the header keeps clear of the status bar, and the keys of the home bar', async () => {
  await launch();
  expect(paddingsAround('open-add', 'paddingTop')).toContain(INSETS.top);
  expect(paddingsAround('key-0', 'paddingBottom')).toContain(INSETS.bottom);
});
