import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod/v3';
import { create } from 'zustand';

const FORMAT_VERSION = 1;

/** A record is writable only once read, so defaults never replace data that could not be seen. */
type RecordStatus = 'ready' | 'unreadable' | 'unsaved';

export type RecordName = 'converter' | 'list' | 'preferences' | 'snapshot' | 'lastReturn';

export const useRecordStatus = create<Partial<Record<RecordName, RecordStatus>>>(() => ({}));

export function defineRecord<Data>(
  name: RecordName,
  schema: z.ZodType<Data, z.ZodTypeDef, unknown>
) {
  const key = `gulf-converter/${name}`;
  const envelope = z.object({ version: z.literal(FORMAT_VERSION), data: schema });
  const status = () => useRecordStatus.getState()[name];
  const mark = (next: RecordStatus) => {
    if (next !== status()) useRecordStatus.setState({ [name]: next });
  };

  function decode(text: string | null) {
    try {
      return text === null ? undefined : (envelope.parse(JSON.parse(text)).data as Data);
    } catch {
      return undefined;
    }
  }

  return {
    /** Resolves to undefined when the record is absent, damaged or unreadable. */
    async read() {
      try {
        const text = await AsyncStorage.getItem(key);
        mark('ready');
        return decode(text);
      } catch {
        mark('unreadable');
        return undefined;
      }
    },

    /** Resolves to whether the data is now stored. */
    async write(data: Data) {
      if (status() === undefined || status() === 'unreadable') return false;
      try {
        await AsyncStorage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data }));
        mark('ready');
        return true;
      } catch {
        mark('unsaved');
        return false;
      }
    },
  };
}
