import { html } from './html';

it('escapes the markup characters of a string', () => {
  expect(html`${`<b title="D'Ávila">&amp;`}`.markup).toBe(
    '&lt;b title=&quot;D&#39;Ávila&quot;&gt;&amp;amp;',
  );
});

it('keeps the line breaks of a string', () => {
  expect(html`${'Rua A\nSão Paulo'}`.markup).toBe('Rua A<br>São Paulo');
});

it('escapes nested templates only once', () => {
  const items = ['A & B', 'C'].map((text) => html`<i>${text}</i>`);

  expect(html`<p>${items}</p>`.markup).toBe('<p><i>A &amp; B</i><i>C</i></p>');
});

it('omits empty values', () => {
  expect(html`<p>${null}${undefined}${false}</p>`.markup).toBe('<p></p>');
});
