import { computeAxis } from '../axis';

it.each([
    [[204, 286, 251], 25, [200, 250, 300]],
    [[200, 200], 25, [200, 225, 250]],
    [[18, 21], 1, [18, 20, 22]]
])('holds %j with ticks in units of %i', (values, unit, expectedTicks) => {
    expect(computeAxis(values, unit).ticks).toEqual(expectedTicks);
});
