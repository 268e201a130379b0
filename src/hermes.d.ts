/** Hermes provides this global, which React Native's types omit. */
declare function atob(base64: string): string;
