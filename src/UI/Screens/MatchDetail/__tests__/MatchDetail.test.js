import { fireEvent, screen } from '@testing-library/react-native';

import { buildErrorResponse } from 'Test/fakeServer';
import { renderScreen } from 'Test/renderScreen';
import { buildMatchCard, buildMatchDetail, buildScoreboardRow } from 'Test/statsBuilders';
import { MatchDetailScreen } from '..';

function renderMatch(response) {
    return renderScreen(MatchDetailScreen, {
        params: { accountId: 'account-1', matchId: 'match-1' },
        routes: { 'GET /game-accounts/{account_id}/matches/{match_id}': response }
    });
}

async function openTab(name) {
    fireEvent.press(await screen.findByRole('tab', { name }));
}

function buildRounds(results, half = 'first') {
    return results.map((isWon, index) => ({
        round_number: index + 1,
        is_won: isWon,
        end_type: 'defuse',
        half,
        side: 'defense'
    }));
}

const buildDuel = (name, kills, deaths) => ({
    game_name: name,
    agent_name: 'Sage',
    agent_role: 'sentinel',
    kills,
    deaths
});

it('shows the agent in place of a blank name', async () => {
    await renderMatch(buildMatchDetail({ scoreboard: [buildScoreboardRow({ game_name: '', is_self: false })] }));

    expect(await screen.findByLabelText(/^Jett, ACS 286/)).toBeOnTheScreen();
});

it('shows a dash for a player without hits', async () => {
    await renderMatch(buildMatchDetail({ scoreboard: [buildScoreboardRow({ headshot_percent: null })] }));

    expect(await screen.findByText('–')).toBeOnTheScreen();
});

it('lists each round with the running score', async () => {
    await renderMatch(buildMatchDetail({ rounds: buildRounds([true, false, true]) }));

    await openTab('Rounds');

    expect(screen.getByLabelText('Round 3, Your team won, Defused · Defense, score 2–1')).toBeOnTheScreen();
});

it('says who surrendered when the trailing team wins', async () => {
    const card = buildMatchCard({ is_surrendered: true, team_score: 0, opponent_score: 2 });
    await renderMatch(buildMatchDetail({ card, rounds: buildRounds([false, false]) }));

    await openTab('Rounds');

    expect(screen.getByText('The opponents surrendered after round 2.')).toBeOnTheScreen();
});

it('sums the duels and marks the best and toughest opponent', async () => {
    await renderMatch(buildMatchDetail({ duels: [buildDuel('camshy', 7, 2), buildDuel('Oxalis', 1, 4)] }));

    await openTab('Duels');

    expect(screen.getByText('You won 8 of 14 duels')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Against camshy/)).toHaveTextContent(/Best matchup/);
    expect(screen.getByLabelText(/^Against Oxalis/)).toHaveTextContent(/Toughest/);
});

describe('a deathmatch', () => {
    const deathmatch = buildMatchDetail({
        card: buildMatchCard({ queue: 'deathmatch', result: 'placement', placement: 3, acs: null }),
        is_round_based: false,
        scoreboard: [buildScoreboardRow({ placement: 3, acs: null })]
    });

    it('shows the placement and one table without ACS', async () => {
        await renderMatch(deathmatch);

        expect(await screen.findByText('3rd')).toBeOnTheScreen();
        expect(screen.getByText('All players')).toBeOnTheScreen();
        expect(screen.queryByText('ACS', { includeHiddenElements: true })).toBeNull();
    });

    it('explains why it has no rounds', async () => {
        await renderMatch(deathmatch);

        await openTab('Rounds');

        expect(screen.getByText('Players respawn in Deathmatch, so it isn’t played in rounds.')).toBeOnTheScreen();
    });
});

it('offers no tabs or sharing for an incomplete match', async () => {
    const card = buildMatchCard({ result: 'incomplete', team_score: null, opponent_score: null });
    await renderMatch(buildMatchDetail({ card, scoreboard: [] }));

    expect(await screen.findByText('This match didn’t finish')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Share to feed' })).toBeNull();
});

it('opens the composer with the match', async () => {
    const { onNavigate } = await renderMatch(buildMatchDetail());

    fireEvent.press(await screen.findByRole('button', { name: 'Share to feed' }));

    expect(onNavigate).toHaveBeenCalledWith('Composer', {
        match: { accountId: 'account-1', matchId: 'match-1', card: buildMatchCard() }
    });
});

it('explains a match that is not stored', async () => {
    await renderMatch(buildErrorResponse(404, 'match_not_found'));

    expect(await screen.findByText('That match is no longer saved.')).toBeOnTheScreen();
});
