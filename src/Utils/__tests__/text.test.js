import { string } from 'yup';

import { buildMaxLengthTest, countCodePoints } from '../text';

const schema = string().test(buildMaxLengthTest(3, 'Too long'));

it('counts an emoji as one code point', () => {
    expect(countCodePoints('gg🔥')).toBe(3);
});

it('accepts emoji up to the maximum length', () => {
    expect(schema.isValidSync('🔥🔥🔥')).toBe(true);
});

it('rejects a string past the maximum length', () => {
    expect(() => schema.validateSync('ggwp')).toThrow('Too long');
});
