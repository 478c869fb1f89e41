import { computeAxis } from '../axis';

it.each([
    [[204, 286, 251], 50, [200, 250, 300]],
    [[62, 290], 50, [0, 100, 200, 300]],
    [[160, 420], 50, [150, 300, 450]],
    [[200, 200], 50, [200, 250, 300]],
    [[18, 21], 1, [18, 19, 20, 21]]
])('holds %j with ticks in units of %i', (values, unit, expectedTicks) => {
    expect(computeAxis(values, unit).ticks).toEqual(expectedTicks);
});
