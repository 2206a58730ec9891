const NAMES: Record<string, string> = {
  '.': 'decimal',
  '<': 'backspace',
  C: 'clear',
  Z: '000',
  '+': 'plus',
  '-': 'minus',
  '*': 'times',
  '/': 'divide',
  '=': 'equals',
};

/** Tests spell keys as on a keyboard, with "<" for backspace, "C" for clear and "Z" for 000. */
export const keyNames = (keys: string) => [...keys].map((key) => NAMES[key] ?? key);

export const keyIds = (keys: string) => keyNames(keys).map((name) => `key-${name}`);
