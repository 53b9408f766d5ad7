import { memoizeByLanguage } from './data/memoizeByLanguage';
import sourceRecords from './data/sources.json';

export interface SourceSection {
  heading: string;
  entries: { name: string; description: string }[];
}

export interface Sources {
  introduction: string;
  sections: SourceSection[];
}

export const getSources = memoizeByLanguage((language): Sources => ({
  introduction: sourceRecords.introduction[language],
  sections: sourceRecords.sections.map(({ heading, entries }) => ({
    heading: heading[language],
    entries: entries.map((entry) => entry[language]),
  })),
}));
