interface DocumentMarks {
  language: string;
  isRtl: boolean;
  title: string;
}

/** A phone has no document. The browser's twin tells its page the language and the direction. */
export const markDocument = (_marks: DocumentMarks) => undefined;
