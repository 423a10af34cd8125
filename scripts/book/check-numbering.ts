import type { Fault } from './fault';
import type { Content } from './parse-content';

export interface BookSize {
  readonly chapterCount: number;
  readonly entryCount: number;
}

interface NumberInFile {
  readonly file: string;
  readonly number: number;
}

function checkSequence(noun: string, sequence: readonly NumberInFile[], count: number): Fault[] {
  const faults: Fault[] = [];
  let previous = 0;
  for (const { file, number } of sequence) {
    if (number !== previous + 1) {
      faults.push({
        file,
        location: `${noun} ${number}`,
        cause: `expected ${noun} ${previous + 1}`,
      });
    }
    previous = number;
  }
  if (previous !== count) {
    faults.push({ file: 'chapters', cause: `the last ${noun} is ${previous}, expected ${count}` });
  }
  return faults;
}

/** Checks that chapters and entries each run from 1 to their count, in order of file name. */
export function checkCompleteness({ chapters }: Content, size: BookSize): Fault[] {
  const chapterIds = chapters.map(({ file, data }) => ({ file, number: data.id }));
  const entryNumbers = chapters.flatMap(({ file, data }) =>
    data.entries.map(({ number }) => ({ file, number })),
  );
  return [
    ...checkSequence('chapter', chapterIds, size.chapterCount),
    ...checkSequence('entry', entryNumbers, size.entryCount),
  ];
}

export function checkUniqueIds({ chapters }: Content): Fault[] {
  const faults: Fault[] = [];
  const seenIds = new Set<number>();
  for (const { file, data } of chapters) {
    for (const { id } of data.entries.flatMap((entry) => entry.items)) {
      if (seenIds.has(id)) faults.push({ file, location: `item ${id}`, cause: 'id is repeated' });
      seenIds.add(id);
    }
  }
  return faults;
}
