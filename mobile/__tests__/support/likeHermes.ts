// Removes what Node has and Hermes lacks, so that code which needs any of it fails here too.

const HERMES_INTL = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
const iteratorPrototype = Object.getPrototypeOf(Object.getPrototypeOf([].values()));

const MISSING: [owner: object, names: string[]][] = [
  [globalThis, ['crypto', 'Iterator']],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [Set.prototype, ['union', 'intersection', 'difference', 'symmetricDifference']],
  [Set.prototype, ['isSubsetOf', 'isSupersetOf', 'isDisjointFrom']],
  [iteratorPrototype, Object.getOwnPropertyNames(iteratorPrototype)],
  [Intl, Object.getOwnPropertyNames(Intl).filter(name => !HERMES_INTL.includes(name))],
];

for (const [owner, names] of MISSING) {
  for (const name of names) Reflect.deleteProperty(owner, name);
}
