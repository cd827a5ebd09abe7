import { en } from './en';
import { ptBR } from './pt-BR';

function flattenTexts(section: object, prefix = ''): [string, string][] {
  return Object.entries(section).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(translation: object) {
  return Object.fromEntries(
    flattenTexts(translation).map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort()]),
  );
}

it('has every English text in Portuguese, with the same placeholders', () => {
  expect(getPlaceholdersByKey(ptBR)).toStrictEqual(getPlaceholdersByKey(en));
});

it('has no empty text', () => {
  const texts = [...flattenTexts(en), ...flattenTexts(ptBR)];
  expect(texts.filter(([, text]) => text.trim() === '')).toEqual([]);
});
