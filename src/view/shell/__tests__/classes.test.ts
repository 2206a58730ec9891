import { readFileSync } from 'node:fs';
import { createSourceFile, isStringLiteral, ScriptTarget } from 'typescript';
import { phoneStyles } from '~/test-utils/styles';
import { filesIn } from '../../../../scripts/filesIn';

const hasStyle = (name) => phoneStyles.rules[name]?.n.some(({ d }) => d.length > 0);

/** As "bg" is of "active:bg-pressed". */
const familyOf = (name) => name.replace(/^.*:/, '').match(/^-?\w+(?=-)/)?.[0];
const FAMILIES = new Set(
  Object.keys(phoneStyles.rules)
    .filter(hasStyle)
    .flatMap((name) => familyOf(name) ?? [])
);

/** Classes stand in className and in lookup tables, so any text with a word like one is taken. */
function classesIn(node) {
  if (!isStringLiteral(node)) return node.getChildren().flatMap(classesIn);
  const [words, owner] = [node.text.split(' '), node.parent.name?.text ?? ''];
  const looksLikeClasses = words.some((word) => hasStyle(word) || FAMILIES.has(familyOf(word)));
  return /className$/i.test(owner) || looksLikeClasses ? words : [];
}

test('every class that a phone is given compiles to a style there', () => {
  const used = filesIn('src')
    .filter((file) => /\/index\.tsx$/.test(file))
    .map((file) =>
      createSourceFile(file, readFileSync(`src/${file}`, 'utf8'), ScriptTarget.Latest, true)
    )
    .flatMap(classesIn)
    .filter((name) => !name.startsWith('web:'));
  expect(used.length).toBeGreaterThan(400);
  expect(used.filter((name) => !hasStyle(name))).toEqual([]);
});
