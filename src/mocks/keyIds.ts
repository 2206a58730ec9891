const NAMES: Record<string, string> = { '.': 'decimal', '<': 'backspace', C: 'clear' };

/** Tests spell keys as digits, "." for the decimal key, "<" for backspace and "C" for clear. */
export const keyNames = (keys: string) => [...keys].map((key) => NAMES[key] ?? key);

export const keyIds = (keys: string) => keyNames(keys).map((name) => `key-${name}`);
