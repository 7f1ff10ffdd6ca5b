function toComparable(label: string): string {
  return label.toLowerCase();
}

function countOccurrences(labels: readonly string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const label of labels.map(toComparable)) counts.set(label, (counts.get(label) ?? 0) + 1);
  return counts;
}

/** For "Nino Kapanadze": itself, "Nino K.", "Nino Ka." and so on, then "N. Kapanadze". */
function listForms(name: string): string[] {
  const [firstName = '', ...otherNames] = name.split(' ');
  const lastName = otherNames.at(-1);
  if (!lastName) return [name];
  const letters = Array.from(lastName);
  const prefixes = letters.slice(1).map((_, index) => `${letters.slice(0, index + 1).join('')}.`);
  return [
    ...new Set([
      name,
      ...[...prefixes, lastName].map((ending) => `${firstName} ${ending}`),
      `${Array.from(firstName)[0]}. ${lastName}`,
    ]),
  ];
}

/** Prefers the full name, then a form that no other name has. The last resort is the start of the first name. */
function shortenName(name: string, maxLength: number, formCounts: Map<string, number>): string {
  const forms = listForms(name).filter((form) => Array.from(form).length <= maxLength);
  const form = forms.find((text) => text === name || formCounts.get(toComparable(text)) === 1);
  const letters = Array.from(name.split(' ')[0] ?? '');
  const firstName =
    letters.length > maxLength ? [...letters.slice(0, maxLength - 1), '.'] : letters;
  return form ?? forms[0] ?? firstName.join('');
}

/**
 * Returns one label for each of `names`, which belong to people shown together. No two labels are
 * equal, and none has more than `maxLength` (at least 8) characters. A longer name is abbreviated,
 * and labels that would be equal are numbered in the order of `names`.
 */
export function formatDistinctNames(names: readonly string[], maxLength = Infinity): string[] {
  const fullNames = names.map((name) => name.trim().replace(/\s+/g, ' '));
  const formCounts = countOccurrences([...new Set(fullNames.map(toComparable))].flatMap(listForms));
  const people = fullNames.map((name) => ({
    name,
    label: shortenName(name, maxLength, formCounts),
  }));
  const labelCounts = countOccurrences(people.map(({ label }) => label));
  const usedLabels = new Set(labelCounts.keys());
  const lastNumbers = new Map<string, number>();

  return people.map(({ name, label }) => {
    const key = toComparable(label);
    if (labelCounts.get(key) === 1) return label;
    for (let number = (lastNumbers.get(key) ?? 0) + 1; ; number += 1) {
      const suffix = ` (${number})`;
      const numberedLabel = shortenName(name, maxLength - suffix.length, formCounts) + suffix;
      if (usedLabels.has(toComparable(numberedLabel))) continue;
      usedLabels.add(toComparable(numberedLabel));
      lastNumbers.set(key, number);
      return numberedLabel;
    }
  });
}
