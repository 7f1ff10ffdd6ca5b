import type deferredSections from '../locales/en/enDeferred.ts';
import type startupSections from '../locales/en/enStartup.ts';

/** One language's sections, one per feature. Loading merges them deeply. */
export type Catalog = readonly object[];

/** The accumulator makes this a tail call, which has no limit of 50 levels. */
type MergeSections<Sections, Merged = unknown> = Sections extends readonly [
  infer First,
  ...infer Rest,
]
  ? MergeSections<Rest, Merged & First>
  : Merged;

export type EnglishResources = MergeSections<
  [...typeof startupSections, ...typeof deferredSections]
>;

/** The keys of the English `Section`, plus the plural forms that Russian and Ukrainian add. */
export type Translation<Section> = {
  [Key in keyof Section]: Section[Key] extends string ? string : Translation<Section[Key]>;
} & {
  [
    Key in keyof Section as Key extends `${infer Stem}_other` ? `${Stem}_${'few' | 'many'}` : never
  ]?: string;
};

type Messages = EnglishResources['messages'];

/** `<category>.<name>`: the key of a `{ title, body }` entry under `messages` in the catalog. */
export type NotificationType = {
  [Category in keyof Messages]: `${Category}.${keyof Messages[Category] & string}`;
}[keyof Messages];

/** The key of an effect's description under `effects` in the catalog. */
export type EffectType = keyof EnglishResources['effects'];

/** The key of an action's description under `adminActions` in the catalog. */
export type AdminAction = keyof EnglishResources['adminActions'];
