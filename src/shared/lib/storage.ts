import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod/v3';
import { createStore } from 'zustand';

const FORMAT_VERSION = 1;

export type RecordName =
  'converter' | 'list' | 'preferences' | 'offers' | 'snapshot' | 'lastReturn';

/** Why a record must not be written: it could hold data that the app has not seen. */
export type Lock = 'unreadable' | 'newer';

export type StorageTrouble = Lock | 'unsaved';

interface RecordState {
  /** What was last read or written. */
  text: string | null;
  status: 'unread' | 'saved' | 'saving' | StorageTrouble;
}

const UNREAD: RecordState = { text: null, status: 'unread' };

const records = createStore<Partial<Record<RecordName, RecordState>>>(() => ({}));

const stateOf = (name: RecordName) => records.getState()[name] ?? UNREAD;
const setStateOf = (name: RecordName, state: RecordState) => records.setState({ [name]: state });
const keyOf = (name: RecordName) => `gulf-converter/${name}`;

const envelopeSchema = z.object({ version: z.number(), data: z.unknown() });

function unwrap(text: string | null) {
  try {
    return text === null ? undefined : envelopeSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

async function save(name: RecordName, text: string) {
  const saving: RecordState = { text, status: 'saving' };
  setStateOf(name, saving);
  const status = await AsyncStorage.setItem(keyOf(name), text).then(
    () => 'saved' as const,
    () => 'unsaved' as const
  );
  if (stateOf(name) === saving) setStateOf(name, { text, status });
  return status === 'saved' ? null : status;
}

export function retryFailedWrites() {
  for (const name of Object.keys(records.getState()) as RecordName[]) {
    const { text, status } = stateOf(name);
    if (status === 'unsaved' && text !== null) void save(name, text);
  }
}

export function defineRecord<Data>(
  name: RecordName,
  schema: z.ZodType<Data, z.ZodTypeDef, unknown>
) {
  function lock(): Lock | null {
    const { status } = stateOf(name);
    if (status === 'unread') return 'unreadable';
    return status === 'unreadable' || status === 'newer' ? status : null;
  }

  return {
    lock,

    /** Reads the record. Resolves to whether it held anything that this app had not seen. */
    async load() {
      const before = stateOf(name);
      const text = await AsyncStorage.getItem(keyOf(name)).catch(() => undefined);
      const now = stateOf(name);
      if (text === undefined) {
        if (now.status === 'unread') setStateOf(name, { text: null, status: 'unreadable' });
        return false;
      }
      if ((unwrap(text)?.version ?? 0) > FORMAT_VERSION) {
        setStateOf(name, { text: now.text, status: 'newer' });
        return false;
      }
      // A change of our own is newer than whatever was read.
      const hasOwnChange =
        now.text !== before.text || ['saving', 'unsaved'].includes(before.status);
      if (hasOwnChange) return false;
      setStateOf(name, { text, status: 'saved' });
      return text !== now.text;
    },

    /** What was last read or written; undefined when that is absent or damaged. */
    data() {
      const envelope = unwrap(stateOf(name).text);
      return envelope?.version === FORMAT_VERSION
        ? schema.safeParse(envelope.data).data
        : undefined;
    },

    /** Resolves to what kept the data from being stored, if anything did. */
    write: async (data: Data): Promise<StorageTrouble | null> =>
      lock() ?? save(name, JSON.stringify({ version: FORMAT_VERSION, data })),
  };
}
