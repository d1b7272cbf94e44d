import escapeHtml from 'escape-html';

/** Markup that is safe to put in a page as it stands. */
export interface Markup {
  readonly markup: string;
}

/** False, null and undefined leave nothing, so a part can be conditional. */
export type Content = Markup | string | number | false | null | undefined | readonly Content[];

function render(content: Content): string {
  if (content === false || content === null || content === undefined) return '';
  if (typeof content !== 'object') return escapeHtml(String(content));
  return 'markup' in content ? content.markup : content.map(render).join('');
}

/** A template that escapes every value but other templates. An attribute that takes a value must be quoted. */
export function html(parts: TemplateStringsArray, ...values: Content[]): Markup {
  return { markup: parts.map((part, index) => part + render(values[index])).join('') };
}
