// A file name holds 255 bytes, and a character takes up to 4.
const MAX_NAME_LENGTH = 60;

export function createPdfFileName(title: string): string {
  // A leading period would hide the file.
  const name = title.replace(/\s+/g, ' ').replace(/^[. ]+/, '');
  return `${[...name].slice(0, MAX_NAME_LENGTH).join('').trim() || 'Kivam'}.pdf`;
}
