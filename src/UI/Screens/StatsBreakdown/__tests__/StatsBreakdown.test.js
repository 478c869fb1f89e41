import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from 'Test/renderScreen';
import { buildFigures, buildStats } from 'Test/statsBuilders';
import { StatsBreakdownScreen } from '..';

function renderBreakdown(overrides) {
    return renderScreen(StatsBreakdownScreen, {
        params: { accountId: 'account-1', filter: {} },
        routes: { 'GET /game-accounts/{account_id}/stats': buildStats(overrides) }
    });
}

it('names the act that the changes compare with', async () => {
    await renderBreakdown({ changes: buildFigures({ kda: 0.14 }) });

    expect(await screen.findByText('Arrows compare with Act 2.')).toBeOnTheScreen();
});

it('shows the share of rounds won on a side', async () => {
    await renderBreakdown({ sides: [{ side: 'attack', rounds_played: 40, rounds_won: 22, kills: 30, deaths: 25 }] });

    expect(await screen.findByText('55%')).toBeOnTheScreen();
});

it('keeps a row for an unknown agent', async () => {
    const figures = buildFigures({ kda: 1.5, acs: 210, win_percent: 50 });
    await renderBreakdown({ agents: [{ id: 'new', name: null, agent_role: null, match_count: 2, figures }] });

    fireEvent.press(screen.getByRole('tab', { name: 'Agents' }));

    expect(await screen.findByLabelText('Unknown agent, 2 matches, win rate 50%, KDA 1.5, ACS 210')).toBeOnTheScreen();
});
