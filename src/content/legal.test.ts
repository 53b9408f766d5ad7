import { LANGUAGES } from '../locales/i18n';
import { getLegalDocument, LEGAL_DOCUMENT_IDS } from './legal';

const NON_EMPTY_TEXT = expect.stringMatching(/\S/);

describe.each(LEGAL_DOCUMENT_IDS)('getLegalDocument for %s', (id) => {
  it('has the same number of sections in both languages', () => {
    expect(getLegalDocument(id, 'es').sections).toHaveLength(getLegalDocument(id, 'en').sections.length);
  });

  describe.each(LANGUAGES)('in %s', (language) => {
    const { title, summary, sections } = getLegalDocument(id, language);

    it('has a title and a summary', () => {
      expect([title, summary]).toEqual([NON_EMPTY_TEXT, NON_EMPTY_TEXT]);
    });

    it('has a heading and a body in every section', () => {
      expect(sections).toEqual(sections.map(() => ({ heading: NON_EMPTY_TEXT, body: NON_EMPTY_TEXT })));
    });

    it('has no placeholder, link or email address', () => {
      expect(sections.filter(({ body }) => /[[\]{}<>@]|https?:|TODO/.test(body))).toEqual([]);
    });
  });
});

describe('the medical notice', () => {
  it.each([
    ['en', 'medical advice, diagnosis or treatment'],
    ['es', 'consejo médico, diagnóstico ni tratamiento'],
  ] as const)('has the disclaimer in its summary in %s', (language, expectedText) => {
    expect(getLegalDocument('medical-notice', language).summary).toContain(expectedText);
  });
});
