/** HTML that is safe to insert as it is. */
export type Markup = { readonly html: string };

/** Strings are escaped; `null` and `false` insert nothing. */
type Content = Markup | string | number | null | false | readonly Content[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function serializeContent(content: Content): string {
  if (content === null || content === false) return '';
  if (typeof content !== 'object') return escapeText(String(content));
  return 'html' in content ? content.html : content.map(serializeContent).join('');
}

/** A template tag that escapes each inserted value, so that the owner's text stays text. */
export function markup(strings: TemplateStringsArray, ...values: Content[]): Markup {
  return { html: strings.map((text, index) => text + serializeContent(values[index] ?? null)).join('') };
}
