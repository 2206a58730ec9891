import { screen } from 'expo-router/testing-library';
import { launch, swipe } from '~/test-utils/app';
import tailwind from '../../../../tailwind.config';

const TARGET_ROLES = /^(button|link|radio|switch|searchbox)$/;

/** The height that a view's classes, or its content's, hold it to. Only pixels are points on a phone. */
function leastHeight(view) {
  const step = view.props?.className?.match(/\b(?:min-h|size)-(\d+)/)?.[1];
  const own = Number(tailwind.theme.spacing[step]?.match(/^(\d+)px$/)?.[1] ?? 0);
  return Math.max(own, ...(view.children ?? []).map(leastHeight));
}

test.each(['/', '/add', '/settings'])(
  "every target on %s is at least 44 of the phone's points",
  async (path) => {
    await launch({}, path);
    if (path === '/') await swipe('AED');
    const targets = screen.root.findAll(
      ({ type, props }) => typeof type === 'string' && TARGET_ROLES.test(props.role)
    );
    expect(targets.length).toBeGreaterThan(10);
    expect(
      targets.filter((target) => leastHeight(target) < 44).map(({ props }) => props.testID)
    ).toEqual([]);
  }
);
