export type SignLanguage = 'en' | 'hu' | 'pl';

/** `interactive` calls can be refused under load; `moderation` calls cannot. */
export type InferencePriority = 'interactive' | 'moderation';

/** In pixels of the image after it was rotated so that its text is upright. */
export interface LineBox {
  centerX: number;
  centerY: number;
  /** Measured along the text. */
  width: number;
  /** Measured across the text. */
  height: number;
}

/** Plain JSON, so that it can cross threads and be cached. */
export interface RecognizedLine {
  text: string;
  /** From 0 to 1. */
  confidence: number;
  box: LineBox;
  /** For a line that may hold a contact: its separate readings, which vote. */
  readings?: string[];
}

export interface RecognitionOptions {
  priority: InferencePriority;
  /** The likeliest language. The text itself overrides it. */
  languageHint: SignLanguage;
}

export interface TextRecognizer {
  /**
   * Returns the lines in reading order.
   * @throws InferenceSaturatedError when an interactive call cannot be queued.
   */
  recognizeText(
    jpeg: Uint8Array,
    options: RecognitionOptions,
  ): Promise<RecognizedLine[]>;
}

export interface PhotoClassifier {
  /** Returns the probability of sexual content, from 0 to 1. */
  classifyPhoto(jpeg: Uint8Array): Promise<number>;
}

export class InferenceSaturatedError extends Error {
  constructor() {
    super('The queue of interactive inference calls is full');
    this.name = 'InferenceSaturatedError';
  }
}
