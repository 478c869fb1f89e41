/** Counts Unicode code points, as the server does. `String.length` counts an emoji as two. */
export function countCodePoints(text) {
    return Array.from(text ?? '').length;
}

/**
 * Builds a Yup test that limits a string by code points: `string().test(buildMaxLengthTest(300, message))`.
 *
 * @param {number} maxLength
 * @param {import('yup').Message} message
 */
export function buildMaxLengthTest(maxLength, message) {
    return {
        name: 'maxCodePoints',
        message,
        params: { max: maxLength },
        test: (value) => countCodePoints(value) <= maxLength
    };
}
