// Axios's phone build and React Native's XMLHttpRequest run for real, on this stand-in for the native
// side: RCTNetworking.mm and NetworkingModule.kt.
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { phone } from './phone';
import { answerTo } from './provider';

const IS_IOS = Platform.OS === 'ios';

export const NO_HOST = IS_IOS
  ? 'A server with the specified hostname could not be found.'
  : 'Unable to resolve host';

/** Every request, as the system was handed it. */
export const sentRequests = [];

/** The timeout of each request that is under way. */
const timers = new Map();

function abortRequest(id) {
  clearTimeout(timers.get(id));
  return timers.delete(id);
}

function complete(id, ...outcome) {
  if (abortRequest(id)) DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, ...outcome]);
}

async function send(id, request) {
  sentRequests.push(request);
  // iOS times the silence between packets. Android times the whole call, and calls that no timeout.
  const canTimeOut = request.timeout > 0 && !(IS_IOS && phone.isTrickling);
  const timeOut = () => complete(id, 'timeout', IS_IOS);
  timers.set(id, canTimeOut ? setTimeout(timeOut, request.timeout) : undefined);

  const response = await answerTo(request);
  const body = await response.text();
  if (phone.isTrickling || !timers.has(id)) return;
  if (response.type === 'error') return complete(id, NO_HOST, false);
  const head = [id, response.status, Object.fromEntries(response.headers), request.url];
  DeviceEventEmitter.emit('didReceiveNetworkResponse', head);
  DeviceEventEmitter.emit('didReceiveNetworkData', [id, body]);
  complete(id, null, false);
}

let lastId = 0;

function sendOnIos({ method, url, headers, timeout, withCredentials }, tellId) {
  tellId(++lastId);
  void send(lastId, { method, url, headers, timeout, withCredentials });
}

function sendOnAndroid(method, url, id, headers, _body, _type, _inParts, timeout, withCredentials) {
  void send(id, { method, url, headers: Object.fromEntries(headers), timeout, withCredentials });
}

Object.assign(NativeModules.Networking, {
  sendRequest: IS_IOS ? sendOnIos : sendOnAndroid,
  abortRequest,
});

globalThis.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest'
).default;

beforeEach(() => void sentRequests.splice(0));
