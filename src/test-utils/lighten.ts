// Two habits of React Native's Jest set-up that check nothing, and slow every render.
const reactNative = jest.requireActual('react-native');

// The preset's clock is a mock, which records React's every look at it. Stopped, it also keeps React
// from taking a stack trace for each new element. The app itself goes by Jest's fake clock.
performance.now = () => 0;

// Each read of these is a require, which Jest resolves afresh.
for (const name of ['Platform', 'StyleSheet', 'PixelRatio'])
  Object.defineProperty(reactNative, name, { value: reactNative[name] });
