import { render, screen, userEvent } from '@testing-library/react-native';
import { BellIcon } from '@solar-icons/react-native/outline/bell';

import { Card, FadeIn, Icon, Skeleton, Text } from 'UI/Primitives';

it('is a button when it has onPress', async () => {
    const onPress = jest.fn();
    render(
        <Card onPress={onPress}>
            <Icon icon={BellIcon} />
            <Text>Ascent</Text>
        </Card>
    );

    await userEvent.press(screen.getByRole('button', { name: 'Ascent' }));

    expect(onPress).toHaveBeenCalledTimes(1);
});

it('is not a button without onPress', () => {
    render(
        <FadeIn>
            <Card tint='#FF6E5A'>
                <Skeleton />
            </Card>
        </FadeIn>
    );

    expect(screen.queryByRole('button')).toBeNull();
});
