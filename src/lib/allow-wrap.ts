const ZERO_WIDTH_SPACE = '\u200B';

/** Lets a long address wrap before @, _, + or any dot but the last, instead of at any letter. */
export function allowEmailWrap(email: string): string {
  return email.replace(/[@_+]|\.(?=.*\.)/g, `${ZERO_WIDTH_SPACE}$&`);
}

/** Lets a file name wrap after _ or -, before a dot, and between the words of a CamelCase name. */
export function allowFileNameWrap(fileName: string): string {
  return fileName.replace(/[_-]|[^\s.](?=\.)|[a-z](?=[A-Z\d])/g, `$&${ZERO_WIDTH_SPACE}`);
}
