import { buildAct, buildMatchCard } from 'Test/statsBuilders';
import { describeKillLine, describeMatch, formatAct, formatMatchScore } from '../matches';

it.each([
    [1, '1st'],
    [2, '2nd'],
    [11, '11th']
])('formats placement %i as %s', (placement, expectedText) => {
    expect(formatMatchScore(buildMatchCard({ result: 'placement', placement }))).toBe(expectedText);
});

it('describes an incomplete match without a score or figures', () => {
    const match = buildMatchCard({ result: 'incomplete', map_name: null, team_score: null, kills: null });

    expect(describeMatch(match)).toBe('Unknown map, Competitive, Unfinished, Jett');
});

it.each([
    [{ kills: 1, deaths: 0, assists: 1 }, '1 kill, 0 deaths, 1 assist'],
    [{ kills: 4, deaths: 1 }, '4 kills, 1 death']
])('describes %j as "%s"', (counts, expectedText) => {
    expect(describeKillLine(counts)).toBe(expectedText);
});

it('adds the episode to acts of the same name', () => {
    const acts = [buildAct(), buildAct({ act_id: 'older', episode_name: 'Episode 8' })];

    expect(acts.map((act) => formatAct(act, acts))).toEqual(['Episode 9 · Act 3', 'Episode 8 · Act 3']);
});
