/** Makes `text` safe as the content or an attribute value of an HTML or XML element. */
export function escapeMarkup(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
