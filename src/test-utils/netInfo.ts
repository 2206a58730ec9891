// NetInfo's own JavaScript runs, on this stand-in for its native module.
import { NativeModules } from 'react-native';
import { connectionState } from './phone';

export const checkConnection = jest.fn(async () => connectionState());

Object.assign(NativeModules.RNCNetInfo, { configure() {}, getCurrentState: checkConnection });

const netInfo = jest.requireActual('@react-native-community/netinfo');
const { configure } = netInfo;
let settings = {};
jest.spyOn(netInfo, 'configure').mockImplementation((given) => configure((settings = given)));

/** Configuring it again makes it forget all that it has heard, as a new process would. */
export const restartNetInfo = () => configure(settings);
