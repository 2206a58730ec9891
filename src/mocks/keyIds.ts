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
  '>': 'next',
};

/** Tests spell keys with "<" for backspace, ">" for Next, "C" for clear and "Z" for 000. */
export const keyNames = (keys: string) => [...keys].map((key) => NAMES[key] ?? key);

export const keyIds = (keys: string) => keyNames(keys).map((name) => `key-${name}`);
