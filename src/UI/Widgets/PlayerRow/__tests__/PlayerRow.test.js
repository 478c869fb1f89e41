import { render, screen, userEvent } from '@testing-library/react-native';

import { ServicesProvider } from 'Services';
import { PlayerRow } from '../index';

const PLAYER = { handle: 'aim_lab7', avatar: 'visor', country: 'DE', rank_tier: 13 };

function renderRow(props) {
    render(
        <ServicesProvider services={{ config: { apiUrl: 'https://api.example.com' } }}>
            <PlayerRow {...props} />
        </ServicesProvider>
    );
}

it('reads a recently active player as one summary', () => {
    renderRow({
        player: { ...PLAYER, main_agents: ['Jett'], playstyle: 'igl', last_active_at: new Date().toISOString() }
    });

    expect(screen.getByLabelText('aim_lab7, Gold 2, Germany, Jett, IGL, Online')).toBeOnTheScreen();
});

it('passes the player to onPress', async () => {
    const onPress = jest.fn();
    renderRow({ player: PLAYER, onPress });

    await userEvent.press(screen.getByRole('button', { name: 'aim_lab7, Gold 2, Germany' }));

    expect(onPress).toHaveBeenCalledWith(PLAYER);
});
