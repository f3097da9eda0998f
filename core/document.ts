/** A piece of a translated document, which a screen and the PDF writer both lay out. */
export type DocumentBlock =
  | { kind: 'heading'; text: string }
  | { kind: 'paragraph'; text: string }
  /** Small print. */
  | { kind: 'note'; text: string }
  | { kind: 'facts'; rows: Fact[] }
  | { kind: 'table'; header: string[]; rows: string[][]; align?: 'left' | 'right' };

export interface Fact {
  label: string;
  value: string;
}

export interface TextDocument {
  title: string;
  blocks: DocumentBlock[];
}
