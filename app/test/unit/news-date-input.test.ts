import { expect, test } from 'vitest';
import { parseDateInput } from '../../src/features/news/editor/news-form-schema';

test.each(['2024/5/1', '2024-05-01', '20240501', '2024年5月1日', ' ２０２４／５／１ '])(
  'parses "%s"',
  (text) => {
    expect(parseDateInput(text)).toEqual(new Date(2024, 4, 1));
  },
);

test.each(['2023/2/29', '2024/13/1', '2024/5/0', '5/1/2024', '2024111', ''])(
  'rejects "%s"',
  (text) => {
    expect(parseDateInput(text)).toBeUndefined();
  },
);
