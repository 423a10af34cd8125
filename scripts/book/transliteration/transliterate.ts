import { separateArticle } from './article';
import { capitalizeText } from './capitalize';
import { joinWords, type Word } from './liaison';
import { isOpeningLetters, spellOpeningLetters } from './opening-letters';
import { applyPausalForm } from './pause';
import { splitPhrases } from './phrases';
import { respellOrdinaryWord, respellUthmaniWord } from './respell';
import { romanizeWord } from './romanize';
import { transliterateSlot } from './slot';

type WordReader = (word: string, isBeforePause: boolean) => Word;

function readRespeltWord(word: string, isBeforePause: boolean): Word {
  const arabic = separateArticle(word);
  return { arabic, latin: romanizeWord(isBeforePause ? applyPausalForm(arabic) : arabic) };
}

function readOrdinaryWord(word: string, isBeforePause: boolean): Word {
  if (word.startsWith('[')) return { arabic: '', latin: transliterateSlot(word) };
  return readRespeltWord(respellOrdinaryWord(word), isBeforePause);
}

function readUthmaniWord(word: string, isBeforePause: boolean): Word {
  if (isOpeningLetters(word)) return { arabic: '', latin: spellOpeningLetters(word) };
  return readRespeltWord(respellUthmaniWord(word), isBeforePause);
}

function transliteratePhrases(text: string, readWord: WordReader): string {
  const phrases = splitPhrases(text).map(({ words, punctuation }) => {
    const readWords = words.map((word, index) => readWord(word, index === words.length - 1));
    return joinWords(readWords) + punctuation;
  });
  return capitalizeText(phrases.join(' '));
}

/** `text` is fully vocalised, in ordinary spelling, and may have `[Arabic|label]` slots. */
export function transliterateProse(text: string): string {
  return transliteratePhrases(text, readOrdinaryWord);
}

/** `text` is one verse, or a part of one, in the Uthmani script. */
export function transliterateVerse(text: string): string {
  return transliteratePhrases(text, readUthmaniWord);
}
