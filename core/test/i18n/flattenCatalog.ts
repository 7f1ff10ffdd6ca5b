function flattenSection(section, prefix) {
  return Object.entries(section).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenSection(value, `${prefix}${key}.`),
  );
}

/** Returns each text of `sections` as `[key, text]`. */
export const flattenCatalog = (sections) =>
  sections.flatMap((section) => flattenSection(section, ''));
