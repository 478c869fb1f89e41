import { useState } from 'react';
import { BellIcon } from '@solar-icons/react-native/outline/bell';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { Button, ChipGroup, IconButton, SearchField, SegmentedControl, Switch, TextField } from 'UI/Components';

const REGIONS = [
    { value: 'eu', label: 'EU' },
    { value: 'na', label: 'NA' }
];

describe('Button', () => {
    it('ignores presses while loading', async () => {
        const onPress = jest.fn();
        render(<Button label='Publish' isLoading onPress={onPress} />);

        await userEvent.press(screen.getByRole('button', { name: 'Publish', busy: true }));

        expect(onPress).not.toHaveBeenCalled();
    });
});

describe('IconButton', () => {
    it('caps the badge and speaks the full count', () => {
        render(<IconButton icon={BellIcon} label='Notifications' count={125} />);

        expect(screen.getByRole('button', { name: 'Notifications, 125 unread' })).toHaveTextContent('99+');
    });
});

describe('SegmentedControl', () => {
    it('reports only a change of option', async () => {
        const onChange = jest.fn();
        render(<SegmentedControl options={REGIONS} value='eu' onChange={onChange} />);

        await userEvent.press(screen.getByRole('tab', { name: 'EU', selected: true }));
        await userEvent.press(screen.getByRole('tab', { name: 'NA', selected: false }));

        expect(onChange.mock.calls).toEqual([['na']]);
    });
});

describe('ChipGroup', () => {
    it.each([
        ['keeps a required choice', 'radio', { value: 'eu' }, 'eu'],
        ['clears an optional choice', 'radio', { value: 'eu', isClearable: true }, null],
        ['removes one of multiple choices', 'checkbox', { value: ['eu', 'na'], isMultiple: true, maxCount: 2 }, ['na']]
    ])('%s when it is pressed again', async (_name, role, props, expectedValue) => {
        const onChange = jest.fn();
        render(<ChipGroup options={REGIONS} onChange={onChange} {...props} />);

        await userEvent.press(screen.getByRole(role, { name: 'EU', checked: true }));

        expect(onChange).toHaveBeenCalledWith(expectedValue);
    });

    it('disables unselected chips at maxCount', () => {
        render(<ChipGroup isMultiple maxCount={1} options={REGIONS} value={['eu']} />);

        expect(screen.getByRole('checkbox', { name: 'NA' })).toBeDisabled();
    });
});

describe('Switch', () => {
    it('reports the opposite value', async () => {
        const onValueChange = jest.fn();
        render(<Switch label='Looking for group' value onValueChange={onValueChange} />);

        await userEvent.press(screen.getByRole('switch', { name: 'Looking for group', checked: true }));

        expect(onValueChange).toHaveBeenCalledWith(false);
    });
});

describe('TextField', () => {
    it('counts an emoji as one character', () => {
        render(<TextField label='Post' value='gg 🎯' characterLimit={2000} />);

        expect(screen.getByText('4 / 2,000')).toBeOnTheScreen();
    });

    it('shows its error as an alert', () => {
        render(<TextField label='Handle' value='a' error='Use at least 3 characters.' />);

        expect(screen.getByRole('alert')).toHaveTextContent('Use at least 3 characters.');
    });

    it('returns to its value when the parent rejects an edit', () => {
        render(<TextField label='Code' value='12' onChangeText={jest.fn()} />);

        fireEvent.changeText(screen.getByLabelText('Code'), '12x');

        expect(screen.getByLabelText('Code')).toHaveDisplayValue('12');
    });
});

describe('SearchField', () => {
    it('empties from its clear button', async () => {
        function Search() {
            const [query, setQuery] = useState('jett');
            return <SearchField value={query} onChangeText={setQuery} />;
        }
        render(<Search />);

        await userEvent.press(screen.getByRole('button', { name: 'Clear search' }));

        expect(screen.getByRole('searchbox', { name: 'Search' })).toHaveDisplayValue('');
    });
});
