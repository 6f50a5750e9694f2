import { renderEmail } from './email-layout';

const MARKUP = '<img src=x> & 🌶️';

function renderEmailWithMarkup() {
  return renderEmail({
    to: 'ana@example.com',
    subject: 'Receipt',
    heading: MARKUP,
    sections: [
      { kind: 'paragraph', text: MARKUP },
      { kind: 'code', label: MARKUP, value: MARKUP },
      { kind: 'row', label: MARKUP, value: MARKUP, detail: MARKUP },
    ],
  });
}

test('escapes every value in the HTML part', () => {
  expect(renderEmailWithMarkup().html).not.toContain('<img');
});

test('keeps values unchanged in the text part', () => {
  expect(renderEmailWithMarkup().text).toContain(`${MARKUP}: ${MARKUP}\n${MARKUP}`);
});
