import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { readFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import { filesIn } from './filesIn';

/** Of Ionicons' 1,300 icons, keeps those whose names stand in quotes somewhere in the source. */
export function cutIconFont(font: Buffer) {
  const source = filesIn('src')
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(`src/${file}`, 'utf8'))
    .join('\n');
  const quoted = new Set(source.match(/(?<=['"])[\w-]+(?=['"])/g));
  const named = Object.entries(glyphs).filter(([name]) => quoted.has(name));
  return subsetFont(font, String.fromCodePoint(...named.map(([, glyph]) => glyph)));
}
