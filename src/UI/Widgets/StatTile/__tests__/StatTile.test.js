import { render, screen } from '@testing-library/react-native';

import { StatTile } from '../index';

it.each([
    [0.14, 'KDA: 1.62, up 0.14'],
    [-0.3, 'KDA: 1.62, down 0.30'],
    [0.001, 'KDA: 1.62'],
    [null, 'KDA: 1.62']
])('announces a change of %p as %p', (change, expected) => {
    render(<StatTile label='KDA' value='1.62' change={change} changeFractionDigits={2} />);

    expect(screen.getByLabelText(expected)).toBeOnTheScreen();
});
