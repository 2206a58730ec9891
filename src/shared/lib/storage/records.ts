import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod/v3';
import { createStore } from 'zustand';
import { logFailure } from '../feedback/log';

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
    (error) => {
      logFailure(`Writing the ${name} record failed`, error);
      return 'unsaved' as const;
    }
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

/**
 * `formats` has a schema for each version that the record has ever had, and each gives today's
 * data. The highest version is the one written.
 */
export function defineRecord<Data>(
  name: RecordName,
  formats: Record<number, z.ZodType<Data, z.ZodTypeDef, unknown>>
) {
  const version = Math.max(...Object.keys(formats).map(Number));

  function lock(): Lock | null {
    const { status } = stateOf(name);
    if (status === 'unread') return 'unreadable';
    return status === 'unreadable' || status === 'newer' ? status : null;
  }

  return {
    lock,

    isUnsaved: () => stateOf(name).status === 'unsaved',

    /** Reads the record. Resolves to whether it held anything that this app had not seen. */
    async load() {
      const before = stateOf(name);
      const text = await AsyncStorage.getItem(keyOf(name)).catch((error) =>
        logFailure(`Reading the ${name} record failed`, error)
      );
      const now = stateOf(name);
      if (text === undefined) {
        if (now.status === 'unread') setStateOf(name, { text: null, status: 'unreadable' });
        return false;
      }
      if ((unwrap(text)?.version ?? 0) > version) {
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
      const { text } = stateOf(name);
      const envelope = unwrap(text);
      const data = envelope && formats[envelope.version]?.safeParse(envelope.data).data;
      if (text !== null && data === undefined)
        logFailure(`Reading the ${name} record failed`, 'it is damaged');
      return data;
    },

    /** Resolves to what kept the data from being stored, if anything did. */
    write: async (data: Data): Promise<StorageTrouble | null> =>
      lock() ?? save(name, JSON.stringify({ version, data })),
  };
}
