import { Mark } from '@tiptap/core';

import { fontOf, FONTS, hueOf, HUES } from '@/domain/memos/formats';

type Options = {
  name: string;
  tag: string;
  choices: readonly string[];
  /** The CSS property that carries this format on a web page, and the choice that stands for a value of it. */
  style: string;
  choiceFor: (value: string) => string | null;
  /** What the tag alone means, where it means something. */
  bare?: string;
};

/** A mark that holds one of a few named choices, which the style sheet draws. */
function choiceMark({ name, tag, choices, style, choiceFor, bare }: Options): Mark {
  const attribute = `data-${name}`;
  const attrsFor = (choice: string | null | undefined): { name: string } | false =>
    choice && choices.includes(choice) ? { name: choice } : false;
  return Mark.create({
    name,
    // Outside the other marks, so that an underline takes the text's colour.
    priority: 101,
    addAttributes: () => ({ name: { default: choices[0], rendered: false, parseHTML: () => null } }),
    parseHTML: () => [
      { tag, consuming: false, getAttrs: (element) => attrsFor(element.getAttribute(attribute) ?? bare) },
      { style, getAttrs: (value) => attrsFor(choiceFor(value)) },
    ],
    renderHTML: ({ mark }) => [tag, { [attribute]: mark.attrs.name }, 0],
  });
}

export const CHOICE_MARKS = [
  choiceMark({ name: 'font', tag: 'span', choices: FONTS, style: 'font-family', choiceFor: fontOf }),
  choiceMark({ name: 'colour', tag: 'span', choices: HUES, style: 'color', choiceFor: hueOf }),
  choiceMark({
    name: 'highlight',
    tag: 'mark',
    choices: HUES,
    style: 'background-color',
    choiceFor: hueOf,
    bare: 'yellow',
  }),
];
