export interface DocumentsTables {
  file_contents: { key: string; bytes: Buffer };
}
